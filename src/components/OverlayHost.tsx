export {OverlayHost as default} from './Overlay';
