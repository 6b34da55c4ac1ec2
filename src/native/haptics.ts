import {trigger} from 'react-native-haptic-feedback';

export const tapLightly = () => trigger('impactLight');
