import { useState } from 'react';

import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowMessage } from '@/components/feedback/useShowMessage';
import { formatResultsSummary } from '@/domain/chat/resultsSummary';
import { useProfile } from '@/stores/useProfile';
import { useServices } from '@/stores/useServices';

export interface Draft {
  text: string;
  setText(text: string): void;
  /** Appends a summary of the latest results, for the patient to read and edit. */
  addLatestResults(): void;
  send(): void;
}

/** The text of the composer, stored on each change. */
export function useDraft({ onSent }: { onSent(): void }): Draft {
  const { chat, database, dateFormatter, haptics } = useServices();
  const { units } = useProfile();
  const showMessage = useShowMessage();
  const runWrite = useRunWrite();
  const [text, setVisibleText] = useState(database.chatDraft.getSnapshot);

  function setText(newText: string): void {
    setVisibleText(newText);
    try {
      database.chatDraft.setValue(newText);
    } catch (error) {
      // The input stays editable. `send` reports the storage failure.
      console.warn('Storing the draft failed', error);
    }
  }

  return {
    text,
    setText,

    addLatestResults() {
      const summary = formatResultsSummary(
        chat.conversation.getLatestResults(),
        units,
        dateFormatter,
      );
      if (summary === null) {
        showMessage({
          title: 'No results to share yet',
          body: 'Add a measurement in Track or save a score in Tools, then try again.',
        });
      } else if (!text.includes(summary)) {
        setText(`${text.trim()}\n\n${summary}`.trim());
      }
    },

    send: () =>
      runWrite(() => {
        chat.conversation.sendMessage(text);
        setVisibleText('');
        haptics.playSuccess();
        onSent();
      }),
  };
}
