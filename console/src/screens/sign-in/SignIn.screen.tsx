import type { ApiClient, SignInResult } from '@sorrel/api-client';
import { useState, type ReactElement } from 'react';

import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import type { SessionEndReason } from '../../stores/sessionStore';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

const END_REASON_TEXTS: Record<SessionEndReason, string> = {
  expired: 'Your session has ended. Sign in again in this tab to keep your drafts.',
  not_revoked:
    'You’re signed out here. We couldn’t reach Sorrel, so the session will end by itself.',
};

interface SignInScreenProps {
  api: ApiClient;
  endReason: SessionEndReason | null;
  onSignedIn(result: SignInResult): void;
}

export function SignInScreen({ api, endReason, onSignedIn }: SignInScreenProps): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <main className="grid min-h-dvh grid-cols-1 gap-3 p-3 max-lg:grid-rows-[auto_1fr] lg:grid-cols-2">
      <HeroCard
        className="flex flex-col justify-between gap-8 p-6 lg:p-12"
        logoClassName="-top-2 -right-6 size-36 lg:top-auto lg:-right-12 lg:-bottom-16 lg:size-112"
      >
        <p className="flex items-center gap-3 text-2xl font-bold">
          <Logo className="size-9 text-hero-accent" />
          Sorrel
        </p>
        <div className="lg:mb-auto lg:mt-[18vh]">
          <p className="text-3xl font-bold tracking-tight lg:text-5xl">Clinician console</p>
          <p className="mt-2 max-w-sm text-hero-muted lg:mt-4 lg:text-xl">
            Answer patients’ questions about their liver health.
          </p>
        </div>
      </HeroCard>
      <div className="grid grid-cols-1 justify-items-center rounded-3xl bg-surface p-6 sm:items-center">
        <div className="flex w-full max-w-sm flex-col gap-6">
          {endReason && !isCodeSent && (
            <Notice tone="warning">{END_REASON_TEXTS[endReason]}</Notice>
          )}
          {isCodeSent ? (
            <CodeForm
              api={api}
              email={email.trim()}
              onBack={() => setIsCodeSent(false)}
              onSignedIn={onSignedIn}
            />
          ) : (
            <EmailForm
              api={api}
              email={email}
              onEmailChange={setEmail}
              onCodeSent={() => setIsCodeSent(true)}
            />
          )}
        </div>
      </div>
    </main>
  );
}
