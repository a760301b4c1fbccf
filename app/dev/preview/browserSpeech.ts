import { countWords } from '@/domain/learn/article';

import { createFakeSpeech, type FakeSpeech } from '../fakes/fakeSpeech';

const MILLISECONDS_PER_WORD = 400;

/**
 * The fake engine, made audible by the Web Speech API. In a browser without a voice, such as
 * headless Chromium, an utterance is silent and lasts as long as speaking it would.
 */
export function createBrowserSpeech(): FakeSpeech {
  const engine = createFakeSpeech();
  let stopPlayback: (() => void) | undefined;
  // Chromium loads its voices asynchronously, starting at the first call.
  speechSynthesis.getVoices();

  /** Returns the function that stops the playback. */
  function startPlayback(text: string): () => void {
    const voice = speechSynthesis.getVoices().find(({ lang }) => lang.startsWith('en'));
    if (!voice) {
      const timeoutId = setTimeout(
        engine.finishUtterance,
        countWords(text) * MILLISECONDS_PER_WORD,
      );
      return () => clearTimeout(timeoutId);
    }
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.voice = voice;
    utterance.onend = utterance.onerror = engine.finishUtterance;
    speechSynthesis.speak(utterance);
    return () => {
      utterance.onend = utterance.onerror = null;
      speechSynthesis.cancel();
    };
  }

  return {
    ...engine,
    speak(text, { onStart, onEnd, onError }) {
      engine.speak(text, {
        onStart() {
          stopPlayback = startPlayback(text);
          onStart();
        },
        onEnd() {
          stopPlayback?.();
          onEnd();
        },
        onError,
      });
    },
  };
}
