import { createFakeSpeech, type FakeSpeech } from '../fakes/fakeSpeech';

export function createBrowserSpeech(): FakeSpeech {
  return createFakeSpeech();
}
