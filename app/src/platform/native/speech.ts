import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import type { Speech } from '../speech';

// Android passes the tag to `Locale(language)`, which rejects a region and uses the device locale.
const LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-GB';

export const nativeSpeech: Speech = {
  async hasVoice() {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.some(({ language }) => language.startsWith('en'));
  },

  speak(text, { onStart, onEnd, onError }) {
    ExpoSpeech.speak(text, {
      language: LANGUAGE,
      // iOS then manages a separate audio session, including interruptions and ducking.
      useApplicationAudioSession: false,
      onStart,
      onDone: onEnd,
      onStopped: onEnd,
      onError,
    });
  },

  stop: () => ExpoSpeech.stop(),
};
