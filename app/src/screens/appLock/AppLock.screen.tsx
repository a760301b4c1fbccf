import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Card } from '@/components/Card';
import { useRunWrite } from '@/components/feedback/useRunWrite';
import { useShowMessage, type DialogMessage } from '@/components/feedback/useShowMessage';
import { ChoiceChips } from '@/components/fields/ChoiceChips';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import type { AppLockChangeResult } from '@/services/appLock.service';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

const TIMEOUT_LABEL = 'How soon to lock after you leave';
const TIMEOUT_OPTIONS = [
  { value: 0, label: 'At once' },
  { value: 1, label: '1 minute' },
  { value: 5, label: '5 minutes' },
  { value: 15, label: '15 minutes' },
];

const PROBLEM_TEXTS: Partial<Record<AppLockChangeResult, DialogMessage>> = {
  failed: {
    title: 'Your phone couldn’t confirm it’s you',
    body: 'App lock hasn’t changed. Try again, or use your passcode.',
  },
  noPasscode: {
    title: 'Set a passcode first',
    body: 'App lock uses your phone’s own screen lock. Set one in your phone’s settings, then come back.',
  },
  saveFailed: {
    title: 'That didn’t save',
    body: 'Your phone may be out of storage. Free up some space and try again.',
  },
};

export function AppLockScreen(): ReactElement {
  const { appLock, database } = useServices();
  const { isEnabled, timeoutMinutes } = useSnapshot(database.appLockSettings);
  const showMessage = useShowMessage();
  const runWrite = useRunWrite();

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const problemTexts = PROBLEM_TEXTS[await appLock.setEnabled(shouldEnable)];
    if (problemTexts) showMessage(problemTexts);
  }

  return (
    <Screen header={<Header title="App lock" />}>
      <ListGroup>
        <SwitchRow
          icon={LockKeyhole}
          title="Lock Sorrel"
          description="Open it with your face, fingerprint or phone passcode"
          isOn={isEnabled}
          onChange={setEnabled}
        />
      </ListGroup>
      {isEnabled && (
        <Card>
          <Text variant="label">{TIMEOUT_LABEL}</Text>
          <ChoiceChips
            accessibleLabel={TIMEOUT_LABEL}
            options={TIMEOUT_OPTIONS}
            value={timeoutMinutes}
            onChange={(minutes) => runWrite(() => appLock.setTimeoutMinutes(minutes))}
          />
        </Card>
      )}
      <SectionHeading>With the lock on</SectionHeading>
      <ListGroup>
        <ListRow
          icon={EyeOff}
          tone="blue"
          title="Your record stays hidden"
          description={
            Platform.OS === 'android'
              ? 'In recent apps too. Screenshots are blocked.'
              : 'Even when you switch between apps'
          }
        />
        <ListRow
          icon={Bell}
          tone="pink"
          title="Reminders still work"
          description="Mark a dose as taken from its notification"
        />
        <ListRow
          icon={Siren}
          tone="danger"
          title="Warning signs aren’t locked"
          description="Anyone can read them in an emergency"
        />
      </ListGroup>
      <Footnote>
        Anyone who can unlock this phone can unlock Sorrel. The lock applies to this phone only.
      </Footnote>
    </Screen>
  );
}
