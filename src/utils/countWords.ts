export {countWords} from '../../common/countWords';
