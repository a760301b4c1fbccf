import Bell from 'lucide-react-native/icons/bell';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { Footnote } from '@/components/Footnote';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import type { Account } from '@/domain/account/account';
import { useServices } from '@/stores/useServices';

import { ChatHeader } from './ChatHeader';

export function ConsentRequest({ account }: { account: Account }): ReactElement {
  const { chat, reminders } = useServices();
  const runWrite = useRunWrite();

  function recordConsent(): void {
    runWrite(() => {
      chat.conversation.recordConsent();
      // The permission is the app's, and the reminders must reschedule when it changes.
      void reminders.notifications.requestPermission();
    });
  }

  return (
    <Screen header={<ChatHeader />} footer={<Button label="I agree" onPress={recordConsent} />}>
      <ScreenIntroduction title="Before you write">
        Do you agree to the clinical team reading and storing your messages, including any health
        details in them?
      </ScreenIntroduction>
      <ListGroup>
        <ListRow
          icon={Stethoscope}
          title="Clinicians read what you send"
          description={`They know you as ${account.displayName}, and each read is logged.`}
        />
        <ListRow
          icon={LockKeyhole}
          tone="blue"
          title="Messages are kept on our server"
          description="They’re stored encrypted. To withdraw your consent and erase them, delete your account in Settings."
        />
        <ListRow
          icon={Smartphone}
          tone="violet"
          title="Your record stays with you"
          description="The team sees a result only if you put it in a message."
        />
      </ListGroup>
      <Footnote icon={Bell}>
        If you allow notifications, Sorrel tells you about a reply without showing what it says.
      </Footnote>
    </Screen>
  );
}
