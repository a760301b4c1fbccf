import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/feedback/DialogProvider';
import { TextField } from '@/components/fields/TextField';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import { describeRequestFailure, hasErrorCode } from '@/domain/account/requestFailure';
import { emailFormSchema, INVALID_EMAIL_MESSAGE } from '@/domain/account/signIn';
import { useAccount } from '@/stores/useAccount';
import { useServices } from '@/stores/useServices';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const confirm = useConfirm();
  const expiredAccount = useAccount();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: expiredAccount?.email ?? '' },
  });
  const codeRequest = useMutation({ mutationFn: services.account.requestCode });
  const hasFailed = codeRequest.isError && !hasErrorCode(codeRequest.error, 'invalid_request');
  // An earlier request, or the one that timed out, may have sent a code that is still valid.
  const mayHaveCode = hasErrorCode(codeRequest.error, 'rate_limited', 'timeout');

  async function confirmAddress(email: string): Promise<boolean> {
    const hasUnsentMessages = services.database.chatOutbox.getSnapshot().length > 0;
    if (!expiredAccount || expiredAccount.email === email || !hasUnsentMessages) return true;
    return confirm({
      title: 'Use a different account?',
      body: `You have unsent messages from ${expiredAccount.email}. Signing in with another address deletes them.`,
      confirmLabel: 'Use different account',
      isDestructive: true,
    });
  }

  const requestCode = handleSubmit(async ({ email }) => {
    if (codeRequest.isPending || !(await confirmAddress(email))) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email }),
      onError(error) {
        if (hasErrorCode(error, 'invalid_request')) {
          setError('email', { message: INVALID_EMAIL_MESSAGE });
        }
      },
    });
  });

  const openCodeScreen = handleSubmit(async ({ email }) => {
    if (await confirmAddress(email)) navigation.navigate('SignInCode', { email });
  });

  return (
    <Screen
      header={<Header title="Sign in" />}
      footer={
        <Button
          label={hasFailed ? 'Try again' : 'Send code'}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      {hasFailed && <FailureNotice {...describeRequestFailure(codeRequest.error)} />}
      <ScreenIntroduction title="What’s your email?">
        We’ll send you a 6-digit code. If you’re new, that also creates your account.
      </ScreenIntroduction>
      <Card>
        <TextField
          control={control}
          name="email"
          label="Email address"
          placeholder="name@example.com"
          autoFocus
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          inputMode="email"
          returnKeyType="send"
          onSubmitEditing={() => requestCode()}
        />
      </Card>
      {mayHaveCode && (
        <Button variant="text" label="I already have a code" onPress={openCodeScreen} />
      )}
      <Footnote icon={LockKeyhole}>
        We use your address only to send the code. The clinical team never sees it.
      </Footnote>
    </Screen>
  );
}
