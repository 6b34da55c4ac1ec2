import {NativeModules, Platform} from 'react-native';

// This stands in for react-native-sound's native module only.
const BUNDLED = Platform.OS === 'android' ? 'chime' : '/App.app/chime.wav';

const freshSpeaker = () => ({
  played: [],
  loaded: new Set(),
  mixes: false,
  obeysSilence: false,
  isSilenced: false,
});

/** `mixes` is whether the user's music would play on. `played` holds only what was heard. */
export const speaker = freshSpeaker();

export const resetSpeaker = () => Object.assign(speaker, freshSpeaker());

NativeModules.RNSound = {
  addListener() {},
  removeListeners() {},
  getDirectories: () => ({MainBundlePath: '/App.app'}),
  setCategory: (category, mixWithOthers) => {
    speaker.obeysSilence = category === 'Ambient';
    speaker.mixes =
      Platform.OS === 'android'
        ? mixWithOthers
        : category === 'Ambient' && !mixWithOthers;
  },
  prepare: async (file, key, _options, callback) => {
    await null;
    if (file === BUNDLED) {
      speaker.loaded.add(key);
      callback(null, {duration: 2.4});
    } else {
      callback({code: -1, message: 'resource not found'}, null);
    }
  },
  play: (_key, onEnd) => {
    // A silenced sound still runs its length and reports success.
    if (!(speaker.isSilenced && speaker.obeysSilence)) {
      speaker.played.push({at: Date.now(), stopsMusic: !speaker.mixes});
    }
    setTimeout(() => onEnd(true), 2400);
  },
  release: key => speaker.loaded.delete(key),
};
