import type { SignInResult } from '@sorrel/api-client';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** `not_revoked` is a sign-out that did not reach the server. */
export type SessionEndReason = 'expired' | 'not_revoked';

export interface SessionState {
  session: SignInResult | null;
  endReason: SessionEndReason | null;
}

export function createSessionStore(storage: Storage): StoreApi<SessionState> {
  return createStore<SessionState>()(
    persist((): SessionState => ({ session: null, endReason: null }), {
      name: 'sorrel.session',
      storage: createJSONStorage(() => storage),
    }),
  );
}
