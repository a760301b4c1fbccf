export interface UtteranceListener {
  onStart(): void;
  /** The utterance finished or was stopped. */
  onEnd(): void;
  onError(): void;
}

/** The device's text-to-speech engine. */
export interface Speech {
  /** Resolves once the engine has initialized, with false if it has no English voice. */
  hasVoice(): Promise<boolean>;
  /** Queues `text` behind any current utterance. A faulty engine may never call `listener`. */
  speak(text: string, listener: UtteranceListener): void;
  /** Stops the current utterance and empties the queue. */
  stop(): Promise<void>;
}
