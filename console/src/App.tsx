import type { SignInResult } from '@sorrel/api-client';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { ServicesContext } from './hooks/useServices';
import { InboxScreen } from './screens/inbox/Inbox.screen';
import { SignInScreen } from './screens/sign-in/SignIn.screen';
import type { Adapters } from './services/adapters';
import { createServices } from './services/createServices';
import { createSessionStore, type SessionState } from './stores/sessionStore';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(adapters.storage));
  const { session, endReason } = useStore(sessionStore);

  if (session === null) {
    return (
      <SignInScreen
        api={adapters.createApi(null)}
        endReason={endReason}
        onSignedIn={(result) => sessionStore.setState({ session: result, endReason: null })}
      />
    );
  }
  return <SignedInApp adapters={adapters} sessionStore={sessionStore} session={session} />;
}

interface SignedInAppProps {
  adapters: Adapters;
  sessionStore: StoreApi<SessionState>;
  session: SignInResult;
}

function SignedInApp({ adapters, sessionStore, session }: SignedInAppProps): ReactElement {
  const [services] = useState(() => createServices(adapters, sessionStore, session));
  useEffect(() => services.connect(), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <InboxScreen />
      </QueryClientProvider>
    </ServicesContext>
  );
}
