import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FailureNotice } from '@/components/account/FailureNotice';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useShowToast } from '@/components/feedback/useShowToast';
import { Field } from '@/components/fields/Field';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ScreenIntroduction } from '@/components/ScreenIntroduction';
import { Text } from '@/components/Text';
import {
  describeLockout,
  describeRequestFailure,
  hasErrorCode,
} from '@/domain/account/requestFailure';
import { CODE_LENGTH, RESEND_DELAY_SECONDS } from '@/domain/account/signIn';
import { useServices } from '@/stores/useServices';

import { CodeInput } from './components/CodeInput';
import { useCountdown } from './hooks/useCountdown';

const FIELD_LABEL = 'Sign-in code';
/** This screen and the email screen. */
const SIGN_IN_SCREEN_COUNT = 2;

export function SignInCodeScreen({ route }: StaticScreenProps<{ email: string }>): ReactElement {
  const { email } = route.params;
  const navigation = useNavigation();
  const { account } = useServices();
  const showToast = useShowToast();
  const [code, setCode] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [requestError, setRequestError] = useState<Error>();
  const resendDelay = useCountdown(RESEND_DELAY_SECONDS);
  const lockout = useCountdown(0);
  const verification = useMutation({
    mutationFn: (text: string) => account.verifyCode(email, text),
  });
  const resend = useMutation({ mutationFn: () => account.requestCode(email) });

  function closeSignIn(): void {
    navigation.dispatch(StackActions.pop(SIGN_IN_SCREEN_COUNT));
  }

  function clearErrors(): void {
    setFieldError(undefined);
    setRequestError(undefined);
  }

  function showError(error: Error): void {
    if (hasErrorCode(error, 'invalid_code')) {
      setCode('');
      setFieldError('That code is wrong or has expired. Check it, or get a new one.');
    } else if (hasErrorCode(error, 'email_locked') && error.retryAfterSeconds) {
      setCode('');
      lockout.restart(error.retryAfterSeconds);
    } else {
      setRequestError(error);
    }
  }

  function verifyCode(text: string): void {
    clearErrors();
    if (text.length < CODE_LENGTH) return setFieldError(`Enter all ${CODE_LENGTH} digits.`);
    verification.mutate(text, {
      onSuccess: closeSignIn,
      onError: showError,
    });
  }

  function changeCode(text: string): void {
    // `isPending` stays true for one render after `showError` clears `code`.
    const isBeingVerified = verification.isPending && code.length === CODE_LENGTH;
    if (text === code || isBeingVerified) return;
    setCode(text);
    clearErrors();
    if (text.length === CODE_LENGTH) verifyCode(text);
  }

  function resendCode(): void {
    clearErrors();
    setCode('');
    resend.mutate(undefined, {
      onSuccess() {
        resendDelay.restart(RESEND_DELAY_SECONDS);
        showToast('New code sent');
      },
      onError: showError,
    });
  }

  if (lockout.remainingSeconds > 0) {
    return (
      <Screen
        header={<Header title="Sign in" />}
        footer={<Button variant="secondary" label="Close" onPress={closeSignIn} />}
      >
        <View role="alert">
          <EmptyState
            icon={LockKeyhole}
            tone="warning"
            {...describeLockout(lockout.remainingSeconds)}
          />
        </View>
        <Footnote>You can still use everything in Sorrel that doesn’t need an account.</Footnote>
      </Screen>
    );
  }

  const isResendDelayed = resendDelay.remainingSeconds > 0;
  return (
    <Screen
      header={<Header title="Sign in" />}
      footer={
        <Button
          label={requestError && code !== '' ? 'Try again' : 'Continue'}
          isLoading={verification.isPending}
          onPress={() => verifyCode(code)}
        />
      }
    >
      {requestError && <FailureNotice {...describeRequestFailure(requestError)} />}
      <ScreenIntroduction title="Check your email">
        We sent a code to <Text variant="label">{email}</Text>. It works for 10 minutes.
      </ScreenIntroduction>
      <Card>
        <Field label={FIELD_LABEL} errorMessage={fieldError}>
          <CodeInput
            label={FIELD_LABEL}
            code={code}
            isInvalid={fieldError !== undefined}
            onChange={changeCode}
          />
        </Field>
      </Card>
      {isResendDelayed ? (
        <Footnote>{`No email? Check your spam folder, or ask for a new code in ${resendDelay.remainingSeconds}\u00a0s.`}</Footnote>
      ) : (
        <Button
          variant="text"
          label="Send a new code"
          isLoading={resend.isPending}
          onPress={resendCode}
        />
      )}
    </Screen>
  );
}
