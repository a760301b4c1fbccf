import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useShowMessage } from '@/components/feedback/useShowMessage';
import type { FaqItem } from '@/domain/learn/faq';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

const FAILURE_TEXTS = {
  noVoice: {
    title: 'No voice on this phone',
    body: 'To hear answers, add an English voice in your phone’s text-to-speech settings. You can still read every answer.',
  },
  failed: {
    title: 'That answer couldn’t be played',
    body: 'Try again in a moment. You can still read every answer.',
  },
};

export interface VoiceAnswers {
  activeFaqId: string | null;
  speakAnswer(item: FaqItem): Promise<void>;
  stopAnswer(): void;
}

/** Stops speech when the screen loses focus, and opens Pro at the daily limit. */
export function useVoiceAnswers(): VoiceAnswers {
  const navigation = useNavigation();
  const showMessage = useShowMessage();
  const { voiceAnswers } = useServices().learn;
  useFocusEffect(useCallback(() => voiceAnswers.stopAnswer, [voiceAnswers]));

  return {
    activeFaqId: useSnapshot(voiceAnswers.activeFaqId),
    stopAnswer: voiceAnswers.stopAnswer,

    async speakAnswer(item) {
      const outcome = await voiceAnswers.speakAnswer(item);
      if (outcome === 'limitReached') {
        navigation.navigate('Pro');
      } else if (outcome !== 'ended') {
        showMessage(FAILURE_TEXTS[outcome]);
      }
    },
  };
}
