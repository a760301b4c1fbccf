import { useSyncExternalStore } from 'react';

import { formatRoute, parseRoute, type Route } from '../domain/route';

function subscribeToHash(listener: () => void): () => void {
  window.addEventListener('hashchange', listener);
  return () => window.removeEventListener('hashchange', listener);
}

export function useRoute(): Route {
  return parseRoute(useSyncExternalStore(subscribeToHash, () => window.location.hash));
}

export function updateRoute(changes: Partial<Route>): void {
  window.location.hash = formatRoute({ ...parseRoute(window.location.hash), ...changes });
}
