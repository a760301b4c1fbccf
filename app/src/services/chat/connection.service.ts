import { createStore } from 'zustand/vanilla';

import { hasActiveSession } from '@/domain/account/account';
import type { Observable } from '@/storage/observable';

import type { ChatDependencies } from './chatDependencies';
import type { HistoryService } from './history.service';
import { openSocketSession, type ConnectionStatus } from './socketSession.service';

/** Has a socket open while it is retained and a session is active. */
export interface ConnectionService {
  status: Observable<ConnectionStatus>;
  /** The app and the background check share one socket. Returns the release function. */
  retain(): () => void;
}

export function createConnectionService(
  dependencies: ChatDependencies,
  history: HistoryService,
): ConnectionService {
  const { account } = dependencies.database;
  const statusStore = createStore<ConnectionStatus>(() => 'connecting');
  let retainCount = 0;
  let closeSession: (() => void) | undefined;

  function updateSession(): void {
    if (retainCount > 0 && hasActiveSession(account.getSnapshot())) {
      closeSession ??= openSocketSession(dependencies, {
        history,
        onStatusChange: (status) => statusStore.setState(status),
      });
    } else {
      closeSession?.();
      closeSession = undefined;
    }
  }

  account.subscribe(updateSession);

  return {
    status: { getSnapshot: statusStore.getState, subscribe: statusStore.subscribe },
    retain() {
      retainCount += 1;
      updateSession();
      return () => {
        retainCount -= 1;
        updateSession();
      };
    },
  };
}
