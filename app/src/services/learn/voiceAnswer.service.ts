import { createStore } from 'zustand/vanilla';

import { toLocalDate } from '@/domain/dates/localDate';
import { countRemainingAnswers, incrementUsage, type FaqItem } from '@/domain/learn/faq';
import type { Clock } from '@/platform/clock';
import type { Speech } from '@/platform/speech';
import type { LearnValues } from '@/storage/learnValues';
import type { Observable } from '@/storage/observable';

import type { ProService } from '../pro.service';

const START_TIMEOUT_MILLISECONDS = 10_000;

type VoiceOutcome = 'ended' | 'limitReached' | 'noVoice' | 'failed';

export interface VoiceAnswerDependencies {
  clock: Clock;
  database: LearnValues;
  pro: Pick<ProService, 'isPro'>;
  speech: Speech;
}

export interface VoiceAnswerService {
  /** The id of the item that is starting or being spoken, or null. */
  activeFaqId: Observable<string | null>;
  /** Replaces any active answer. Resolves when this one is over, and never rejects. */
  speakAnswer(item: FaqItem): Promise<VoiceOutcome>;
  stopAnswer(): void;
}

interface Playback {
  faqId: string;
  resolve(outcome: VoiceOutcome): void;
  startTimeoutId: ReturnType<typeof setTimeout>;
}

export function createVoiceAnswerService({
  clock,
  database: { faqUsage },
  pro,
  speech,
}: VoiceAnswerDependencies): VoiceAnswerService {
  const store = createStore<Playback | null>(() => null);
  const isActive = (playback: Playback): boolean => store.getState() === playback;

  function isLimitReached(): boolean {
    const today = toLocalDate(clock.getNow());
    return !pro.isPro() && countRemainingAnswers(faqUsage.getSnapshot(), today) === 0;
  }

  function recordUsage(): void {
    if (pro.isPro()) return;
    try {
      faqUsage.setValue(incrementUsage(faqUsage.getSnapshot(), toLocalDate(clock.getNow())));
    } catch (error) {
      console.warn('Saving faqUsage failed', error);
    }
  }

  /** Ignores an inactive playback: the engine reports on a replaced utterance asynchronously. */
  function endPlayback(playback: Playback, outcome: VoiceOutcome): void {
    if (!isActive(playback)) return;
    clearTimeout(playback.startTimeoutId);
    store.setState(null, true);
    speech.stop().catch((error: unknown) => console.warn('Stopping speech failed', error));
    playback.resolve(outcome);
  }

  async function startPlayback(playback: Playback, text: string): Promise<void> {
    if (!(await speech.hasVoice())) return endPlayback(playback, 'noVoice');
    if (!isActive(playback)) return;
    speech.speak(text, {
      onStart() {
        if (!isActive(playback)) return;
        clearTimeout(playback.startTimeoutId);
        recordUsage();
      },
      onEnd: () => endPlayback(playback, 'ended'),
      onError: () => endPlayback(playback, 'failed'),
    });
  }

  function stopAnswer(): void {
    const playback = store.getState();
    if (playback) endPlayback(playback, 'ended');
  }

  return {
    stopAnswer,
    activeFaqId: { subscribe: store.subscribe, getSnapshot: () => store.getState()?.faqId ?? null },

    speakAnswer({ id, question, answer }) {
      if (isLimitReached()) return Promise.resolve('limitReached');
      stopAnswer();
      return new Promise((resolve) => {
        const failPlayback = (): void => endPlayback(playback, 'failed');
        const playback: Playback = {
          faqId: id,
          resolve,
          startTimeoutId: setTimeout(failPlayback, START_TIMEOUT_MILLISECONDS),
        };
        store.setState(playback, true);
        startPlayback(playback, `${question} ${answer}`).catch(failPlayback);
      });
    },
  };
}
