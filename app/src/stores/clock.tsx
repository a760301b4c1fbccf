import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { toLocalDate, type LocalDate } from '@/domain/dates/localDate';

import { useServices } from './useServices';

type ClockStore = StoreApi<{ now: Date }>;

const ClockStoreContext = createContext<ClockStore | null>(null);

/** Publishes the time at the start of each minute and on each return to the foreground. */
export function ClockProvider({ children }: { children: ReactNode }): ReactElement {
  const { appLifecycle, clock } = useServices();
  const [store] = useState<ClockStore>(() => createStore(() => ({ now: clock.getNow() })));

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function publishTime(): void {
      const now = clock.getNow();
      store.setState({ now });
      clearTimeout(timeoutId);
      const delay = millisecondsInMinute - (now.getTime() % millisecondsInMinute);
      timeoutId = setTimeout(publishTime, delay);
    }

    publishTime();
    const removeForegroundListener = appLifecycle.addForegroundListener(publishTime);
    return () => {
      clearTimeout(timeoutId);
      removeForegroundListener();
    };
  }, [appLifecycle, clock, store]);

  return <ClockStoreContext value={store}>{children}</ClockStoreContext>;
}

function useClockStore(): ClockStore {
  const store = use(ClockStoreContext);
  if (!store) throw new Error('useNow and useToday require a ClockProvider ancestor');
  return store;
}

/** Re-renders each minute. */
export function useNow(): Date {
  return useStore(useClockStore(), ({ now }) => now);
}

/** Re-renders when the local date changes. */
export function useToday(): LocalDate {
  return useStore(useClockStore(), ({ now }) => toLocalDate(now));
}
