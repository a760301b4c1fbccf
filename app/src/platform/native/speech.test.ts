import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { nativeSpeech } from './speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn(), speak: jest.fn() }));

function speakText() {
  const listener = { onStart: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  nativeSpeech.speak('Text', listener);
  return { listener, options: jest.mocked(ExpoSpeech.speak).mock.lastCall?.[1] };
}

test.each([
  [[], false],
  [['de-DE'], false],
  [['de-DE', 'en-US'], true],
])('hasVoice with voices in %j is %s', async (languages, expected) => {
  jest
    .mocked(ExpoSpeech.getAvailableVoicesAsync)
    .mockResolvedValue(languages.map((language) => ({ language }) as ExpoSpeech.Voice));
  expect(await nativeSpeech.hasVoice()).toBe(expected);
});

test('speak passes a language tag that the platform resolves', () => {
  expect(speakText().options?.language).toBe(Platform.select({ ios: 'en-GB', android: 'en' }));
});

test('speak reports both completion and interruption as the end', () => {
  const { listener, options } = speakText();
  expect(options).toMatchObject({ onDone: listener.onEnd, onStopped: listener.onEnd });
});
