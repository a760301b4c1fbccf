import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { useShowToast } from '@/components/feedback/useShowToast';
import { useSinglePress } from '@/components/feedback/useSinglePress';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import { describeBackupFailure } from '@/domain/backup/backupFailure';
import { MIN_PASSPHRASE_LENGTH, newPassphraseFormSchema } from '@/domain/backup/passphrase';
import { useServices } from '@/stores/useServices';
import { useSnapshot } from '@/stores/useSnapshot';

import { PassphraseField } from './components/PassphraseField';
import { StatusCard } from './components/StatusCard';
import { useAccountChangeWarning, useConfirmAccountChange } from './hooks/useConfirmAccountChange';

/** Keyed by the name of the backup service's method. */
const MODE_TEXTS = {
  create: {
    header: 'Set up backup',
    introduction:
      'It locks your backup. Three or four unrelated words are strong and easy to remember.',
    submitLabel: 'Turn on backup',
    toast: 'Backup is on',
    failureToast: 'Backup wasn’t turned on',
  },
  replace: {
    header: 'Start a new backup',
    introduction: 'The new backup holds what’s on this phone, and replaces the old one.',
    submitLabel: 'Replace backup',
    toast: 'New backup made',
    failureToast: 'The new backup didn’t finish',
  },
  changePassphrase: {
    header: 'Change passphrase',
    introduction:
      'Your backup keeps everything. Your other phones will ask for the new passphrase.',
    submitLabel: 'Save passphrase',
    toast: 'Passphrase changed',
    failureToast: 'The passphrase change didn’t finish',
  },
};

export function BackupPassphraseScreen({
  route,
}: StaticScreenProps<{ mode: keyof typeof MODE_TEXTS }>): ReactElement {
  const { mode } = route.params;
  const texts = MODE_TEXTS[mode];
  const navigation = useNavigation();
  const { backup } = useServices();
  const { progress } = useSnapshot(backup.activity);
  const confirm = useConfirm();
  const confirmAccountChange = useConfirmAccountChange();
  const accountChangeWarning = useAccountChangeWarning();
  const runSinglePress = useSinglePress();
  const showToast = useShowToast();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPassphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const upload = useMutation({
    mutationFn: backup[mode],
    // The cache would otherwise keep the passphrase.
    gcTime: 0,
    onSuccess: () => showToast(texts.toast),
    onError() {
      if (!navigation.isFocused()) showToast(texts.failureToast);
    },
  });

  // One dialog has both warnings: with two in sequence, a double tap would confirm the second.
  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: 'Replace your old backup?',
      body: `Anything that’s only in the old backup will be gone for good. ${accountChangeWarning ?? 'Your other phones will ask for the new passphrase.'}`,
      confirmLabel: 'Replace for good',
      isDestructive: true,
    });
  }

  const submitForm = handleSubmit(async ({ passphrase }) => {
    const confirmUpload = mode === 'replace' ? confirmReplacement : confirmAccountChange;
    if (upload.isPending || !(await confirmUpload())) return;
    Keyboard.dismiss();
    upload.mutate(passphrase, {
      onSuccess: () => navigation.navigate('Backup', undefined, { pop: true }),
    });
  });
  const handleSubmitPress = (): void => runSinglePress(submitForm);

  return (
    <Screen
      // The key resets the scroll position, because progress and failures are shown at the top.
      key={upload.status}
      header={<Header title={texts.header} />}
      footer={
        <Button
          label={upload.isError ? 'Try again' : texts.submitLabel}
          isLoading={upload.isPending}
          onPress={handleSubmitPress}
        />
      }
    >
      {upload.isError && <FailureNotice {...describeBackupFailure(upload.error)} />}
      {upload.isPending ? (
        <StatusCard
          icon={CloudUpload}
          title="Backing up"
          caption="Finishing…"
          progress={progress}
        />
      ) : (
        <ScreenIntroduction title="Choose a passphrase">{texts.introduction}</ScreenIntroduction>
      )}
      <Notice
        icon={KeyRound}
        title="Nobody can recover it, not even us"
        body="Without it, your backup can’t be opened on a new phone. Write it down and keep it somewhere safe."
      />
      <Card className="gap-4">
        <PassphraseField
          control={control}
          name="passphrase"
          label="Passphrase"
          hint={`${MIN_PASSPHRASE_LENGTH} characters or more`}
          autoComplete="new-password"
          readOnly={upload.isPending}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <PassphraseField
          control={control}
          name="confirmation"
          label="Passphrase again"
          autoComplete="new-password"
          readOnly={upload.isPending}
          returnKeyType="done"
          onSubmitEditing={handleSubmitPress}
        />
      </Card>
      {mode === 'changePassphrase' && (
        <Footnote>Lost a phone? Sign it out too, under Account in Settings.</Footnote>
      )}
    </Screen>
  );
}
