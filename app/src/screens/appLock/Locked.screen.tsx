import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import type { AuthenticationResult } from '@/platform/deviceLock';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { LockEmblem } from './components/LockEmblem';

const DEFAULT_TEXTS = {
  title: 'Sorrel is locked',
  body: 'Use your face, fingerprint or passcode.',
};

const PROBLEM_TEXTS: Partial<Record<AuthenticationResult, typeof DEFAULT_TEXTS>> = {
  failed: {
    title: 'Sorrel is still locked',
    body: 'Your phone couldn’t confirm it’s you. Try again, or use your passcode.',
  },
  noPasscode: {
    title: 'Your phone has no passcode',
    body: 'App lock can’t work without one. Turn it off to open Sorrel. Your record is unchanged.',
  },
};

export function LockedScreen({ onOpenWarningSigns }: { onOpenWarningSigns(): void }): ReactElement {
  const { appLock } = useServices();
  const result = useSnapshot(appLock.unlockResult);
  const isLargeText = useIsLargeText();
  const problemTexts = result === null ? undefined : PROBLEM_TEXTS[result];
  const { title, body } = problemTexts ?? DEFAULT_TEXTS;

  useEffect(() => {
    if (problemTexts) AccessibilityInfo.announceForAccessibility(problemTexts.body);
  }, [problemTexts]);

  return (
    <Screen
      footer={
        <>
          {result === 'noPasscode' ? (
            <Button label="Turn off app lock" onPress={() => appLock.setEnabled(false)} />
          ) : (
            <Button label="Unlock" icon={LockKeyholeOpen} onPress={appLock.unlock} />
          )}
          <Button
            label="Warning signs"
            icon={Siren}
            variant="dangerText"
            onPress={onOpenWarningSigns}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-6 px-2">
        {!isLargeText && <LockEmblem />}
        <View className="gap-2 self-stretch">
          <Text variant="title" role="heading" className="text-center">
            {title}
          </Text>
          <Text className="text-center text-muted">{body}</Text>
        </View>
      </View>
    </Screen>
  );
}
