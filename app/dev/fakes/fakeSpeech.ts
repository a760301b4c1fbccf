import type { Speech, UtteranceListener } from '@/platform/speech';

/** `unresponsive` accepts an utterance and never reports on it. */
type FakeEngineState = 'working' | 'noVoice' | 'failing' | 'unresponsive';

export interface FakeSpeech extends Speech {
  setEngineState(state: FakeEngineState): void;
  /** Returns the text that is being spoken, or null. */
  getCurrentText(): string | null;
  /** Ends the current utterance as if the engine had reached its last word. */
  finishUtterance(): void;
}

/** An utterance lasts until `stop` or `finishUtterance`. */
export function createFakeSpeech(): FakeSpeech {
  let engineState: FakeEngineState = 'working';
  let queue: { text: string; listener: UtteranceListener }[] = [];

  return {
    hasVoice: async () => engineState !== 'noVoice',

    speak(text, listener) {
      if (engineState === 'unresponsive') return;
      if (engineState !== 'working') return listener.onError();
      queue.push({ text, listener });
      if (queue.length === 1) listener.onStart();
    },

    async stop() {
      const stoppedUtterances = queue;
      queue = [];
      stoppedUtterances.forEach(({ listener }) => listener.onEnd());
    },

    setEngineState(state) {
      engineState = state;
    },

    getCurrentText: () => queue[0]?.text ?? null,

    finishUtterance() {
      queue.shift()?.listener.onEnd();
      queue[0]?.listener.onStart();
    },
  };
}
