import {trigger} from 'react-native-haptic-feedback';

export const tapLightly = () => trigger('impactLight');

/** For the end of a phase. Without the option, a silenced Android phone gives none. */
export const signalEnd = () =>
  trigger('notificationSuccess', {ignoreAndroidSystemSettings: true});
