export {isTooMuch as isTooMuchText} from './readClipboard';
