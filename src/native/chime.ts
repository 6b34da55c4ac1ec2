import {Platform} from 'react-native';
import Sound from 'react-native-sound';

export const playChime = () => {
  // Either way the user's music plays on. iOS mixes Ambient by itself, and
  // rejects the options that the flag would add.
  Sound.setCategory('Ambient', Platform.OS === 'android');
  // A sound that failed to load ends at once.
  const sound: Sound = new Sound('chime.wav', Sound.MAIN_BUNDLE, () =>
    sound.play(() => sound.release()),
  );
};
