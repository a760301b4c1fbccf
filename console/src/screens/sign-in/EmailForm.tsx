import { FieldError, Form, Input, Label, TextField } from '@heroui/react';
import type { ApiClient } from '@sorrel/api-client';
import { useState, type FormEvent, type ReactElement } from 'react';

import { BusyButton } from '../../components/BusyButton';
import { Notice } from '../../components/Notice';
import { describeError, getErrorCode } from '../../domain/errorText';

const INVALID_EMAIL_TEXT = 'Enter an email address, like name@clinic.org.';

interface EmailFormProps {
  api: ApiClient;
  email: string;
  onEmailChange(email: string): void;
  onCodeSent(): void;
}

export function EmailForm({ api, email, onEmailChange, onCodeSent }: EmailFormProps): ReactElement {
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function requestCode(event: FormEvent): Promise<void> {
    event.preventDefault();
    if (isPending) {
      return;
    }
    setIsPending(true);
    setErrorText(null);
    try {
      await api.requestCode({ email: email.trim() });
      onCodeSent();
    } catch (error) {
      const isInvalidEmail = getErrorCode(error) === 'invalid_request';
      setErrorText(isInvalidEmail ? INVALID_EMAIL_TEXT : describeError(error));
    } finally {
      setIsPending(false);
    }
  }

  return (
    <Form className="flex flex-col gap-5" onSubmit={requestCode}>
      <div>
        <h1 className="text-[1.75rem] leading-tight font-bold tracking-tight">Sign in</h1>
        <p className="mt-1 text-muted">We’ll email you a six-digit code.</p>
      </div>
      <TextField
        type="email"
        autoComplete="email"
        autoFocus
        isRequired
        value={email}
        onChange={onEmailChange}
      >
        <Label className="font-semibold after:hidden">Work email</Label>
        <Input className="min-h-12 px-4 text-base" placeholder="name@clinic.org" />
        <FieldError className="text-sm">{INVALID_EMAIL_TEXT}</FieldError>
      </TextField>
      {errorText && <Notice tone="danger">{errorText}</Notice>}
      <BusyButton type="submit" fullWidth isBusy={isPending} className="min-h-12 text-base">
        Send code
      </BusyButton>
      <p className="text-sm text-muted">
        For the clinical team only. Opening a thread is recorded in the audit log.
      </p>
    </Form>
  );
}
