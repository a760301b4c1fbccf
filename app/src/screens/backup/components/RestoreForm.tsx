import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { formatFailure } from '@/domain/account/requestFailure';
import { isBackupError } from '@/domain/backup/backupError';
import { describeBackupFailure } from '@/domain/backup/backupFailure';
import type { ArchiveInfo } from '@/domain/backup/backupLink';
import { passphraseFormSchema } from '@/domain/backup/passphrase';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useConfirmAccountChange } from '../hooks/useConfirmAccountChange';
import { FoundBackupCard } from './FoundBackupCard';
import { PassphraseField } from './PassphraseField';

export const RESTORE_TITLE = 'Restore backup';

interface RestoreFormProps {
  archive: ArchiveInfo;
  footnote: string;
  /** The action for a forgotten passphrase. */
  children: ReactNode;
  onRestored?(): void;
}

export function RestoreForm({
  archive,
  footnote,
  children,
  onRestored,
}: RestoreFormProps): ReactElement {
  const navigation = useNavigation();
  const { backup } = useServices();
  const { progress } = useSnapshot(backup.activity);
  const confirmAccountChange = useConfirmAccountChange();
  const isLargeText = useIsLargeText();
  const showToast = useShowToast();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '' },
  });
  const restore = useMutation({
    mutationFn: backup.restore,
    // The cache would otherwise keep the passphrase.
    gcTime: 0,
    onSuccess: () => showToast('Your record is restored'),
    onError(error) {
      if (!navigation.isFocused()) showToast('The restore didn’t finish');
      if (isBackupError(error, 'wrongPassphrase')) {
        setError('passphrase', { message: formatFailure(describeBackupFailure(error)) });
      }
    },
  });
  const hasFailed = restore.isError && !isBackupError(restore.error, 'wrongPassphrase');
  // At a large text size, the card would push the field and its error off the screen.
  const showsArchive = !hasFailed && (!isLargeText || restore.isPending);

  const submit = handleSubmit(async ({ passphrase }) => {
    if (restore.isPending || !(await confirmAccountChange())) return;
    Keyboard.dismiss();
    restore.mutate(passphrase, { onSuccess: onRestored });
  });

  return (
    <Screen
      header={<Header title={RESTORE_TITLE} />}
      footer={
        <Button
          label={hasFailed ? 'Try again' : 'Restore'}
          isLoading={restore.isPending}
          onPress={submit}
        />
      }
    >
      {hasFailed && <FailureNotice {...describeBackupFailure(restore.error)} />}
      {showsArchive && (
        <FoundBackupCard archive={archive} progress={restore.isPending ? progress : null} />
      )}
      <Card>
        <PassphraseField
          control={control}
          name="passphrase"
          label="Passphrase"
          autoComplete="current-password"
          returnKeyType="go"
          readOnly={restore.isPending}
          onSubmitEditing={() => submit()}
        />
      </Card>
      {!restore.isPending && children}
      <Footnote>{footnote}</Footnote>
    </Screen>
  );
}
