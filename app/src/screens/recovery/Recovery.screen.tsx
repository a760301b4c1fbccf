import type { LucideIcon } from 'lucide-react-native';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import FileLock from 'lucide-react-native/icons/file-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { Screen } from '@/components/layout/Screen';
import { StorageError, type StorageErrorCode } from '@/storage/storageError';
import { useServices } from '@/stores/useServices';

interface Explanation {
  icon: LucideIcon;
  title: string;
  body: string;
  /** True if a retry is unlikely to succeed, so the screen offers an erase. */
  canErase?: boolean;
}

const EXPLANATIONS: Record<StorageErrorCode | 'unexpected', Explanation> = {
  keyUnavailable: {
    icon: KeyRound,
    title: 'Sorrel can’t unlock your record',
    body: 'Your phone didn’t unlock it this time. Nothing has been changed. Try again, or restart your phone.',
  },
  keyMissing: {
    icon: KeyRound,
    title: 'The key to your record is missing',
    body: 'This can happen after a phone is restored or reset. Nothing has been changed. Restart your phone and try again before you erase anything.',
    canErase: true,
  },
  corruptData: {
    icon: FileLock,
    title: 'Part of your record can’t be read',
    body: 'Sorrel has left it exactly as it is. Restart your phone and try again before you erase anything.',
    canErase: true,
  },
  newerFormat: {
    icon: CircleArrowUp,
    title: 'Please update Sorrel',
    body: 'Your record was saved by a newer version. It is unchanged, and will open once you update the app.',
  },
  unexpected: {
    icon: RefreshCw,
    title: 'Something went wrong',
    body: 'Everything you saved is still on your phone.',
  },
};

interface RecoveryScreenProps extends FallbackProps {
  onOpenWarningSigns(): void;
}

/** The fallback of the error boundary, for a store that cannot be read and for render errors. */
export function RecoveryScreen({
  error,
  resetErrorBoundary,
  onOpenWarningSigns,
}: RecoveryScreenProps): ReactElement {
  const { appLifecycle, deletion } = useServices();
  const confirm = useConfirm();
  const { canErase, ...explanation } =
    EXPLANATIONS[error instanceof StorageError ? error.code : 'unexpected'];

  useEffect(() => appLifecycle.hideSplashScreen(), [appLifecycle]);

  async function eraseRecord(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase your record?',
      body: 'Everything Sorrel has stored on this phone will be gone for good. If you have a backup, you can restore it afterwards.',
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // If the erase fails, the next open fails too and reports the current cause.
    await deletion
      .erasePhone()
      .catch((cause: unknown) => console.warn('Erasing the store failed', cause));
    resetErrorBoundary();
  }

  return (
    <Screen
      footer={
        <Button
          label="Warning signs"
          icon={Siren}
          variant="dangerText"
          onPress={onOpenWarningSigns}
        />
      }
    >
      <View className="grow justify-center">
        <EmptyState {...explanation} tone="warning">
          <Button label="Try again" onPress={resetErrorBoundary} />
          {canErase && (
            <Button label="Erase and start again" variant="dangerText" onPress={eraseRecord} />
          )}
        </EmptyState>
      </View>
    </Screen>
  );
}
