import { Button, Form, InputOTP, Label, REGEXP_ONLY_DIGITS } from '@heroui/react';
import type { ApiClient, SignInResult } from '@sorrel/api-client';
import { MailCheck } from 'lucide-react';
import { useId, useState, type FormEvent, type ReactElement } from 'react';

import { BusyButton } from '../../components/BusyButton';
import { Notice } from '../../components/Notice';
import { describeError, getErrorCode } from '../../domain/errorText';
import { useCountdown } from './useCountdown';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  api: ApiClient;
  email: string;
  onBack(): void;
  onSignedIn(result: SignInResult): void;
}

export function CodeForm({ api, email, onBack, onSignedIn }: CodeFormProps): ReactElement {
  const inputId = useId();
  const [code, setCode] = useState('');
  const [pendingAction, setPendingAction] = useState<'verify' | 'resend' | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [isResent, setIsResent] = useState(false);
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function runAction(
    action: 'verify' | 'resend',
    request: () => Promise<void>,
  ): Promise<void> {
    if (pendingAction !== null) {
      return;
    }
    setPendingAction(action);
    setErrorText(null);
    setIsResent(false);
    try {
      await request();
    } catch (error) {
      setErrorText(describeError(error));
      if (getErrorCode(error) === 'invalid_code') {
        setCode('');
      }
    } finally {
      setPendingAction(null);
    }
  }

  function verifyCode(completeCode: string): void {
    void runAction('verify', async () => {
      onSignedIn(await api.verifyCode({ email, code: completeCode, role: 'clinician' }));
    });
  }

  function resendCode(): void {
    void runAction('resend', async () => {
      await api.requestCode({ email });
      setCode('');
      setIsResent(true);
      restartCountdown();
    });
  }

  function submitForm(event: FormEvent): void {
    event.preventDefault();
    if (code.length === CODE_LENGTH) {
      verifyCode(code);
    } else {
      setErrorText('Enter all six digits.');
    }
  }

  return (
    <Form className="flex flex-col gap-5" onSubmit={submitForm}>
      <div>
        <h1 className="text-[1.75rem] leading-tight font-bold tracking-tight">Check your email</h1>
        <p className="mt-1 text-muted">
          We sent a code to <b className="font-semibold wrap-anywhere text-foreground">{email}</b>.
        </p>
      </div>
      <div className="flex flex-col gap-1">
        <Label htmlFor={inputId} className="font-semibold">
          Sign-in code
        </Label>
        <InputOTP
          id={inputId}
          autoFocus
          maxLength={CODE_LENGTH}
          pattern={REGEXP_ONLY_DIGITS}
          pasteTransformer={(text) => text.replace(/\D/g, '')}
          pushPasswordManagerStrategy="none"
          value={code}
          onChange={setCode}
          onComplete={verifyCode}
        >
          <InputOTP.Group className="w-full">
            {Array.from({ length: CODE_LENGTH }, (_, index) => (
              <InputOTP.Slot key={index} index={index} className="h-14 w-auto min-w-0" />
            ))}
          </InputOTP.Group>
        </InputOTP>
      </div>
      {errorText && <Notice tone="danger">{errorText}</Notice>}
      {isResent && (
        <Notice tone="accent" icon={MailCheck}>
          We sent a new code. The old one no longer works.
        </Notice>
      )}
      <BusyButton
        type="submit"
        fullWidth
        isBusy={pendingAction === 'verify'}
        className="min-h-12 text-base"
      >
        Sign in
      </BusyButton>
      <div className="-mx-4 -mt-2 flex flex-wrap justify-between">
        <Button variant="ghost" className="text-accent" onPress={onBack}>
          Change email
        </Button>
        <BusyButton
          variant="ghost"
          className="text-accent tabular-nums disabled:text-muted disabled:opacity-100"
          isDisabled={remainingSeconds > 0}
          isBusy={pendingAction === 'resend'}
          onPress={resendCode}
        >
          {remainingSeconds > 0 ? `Resend in ${remainingSeconds} s` : 'Resend code'}
        </BusyButton>
      </div>
    </Form>
  );
}
