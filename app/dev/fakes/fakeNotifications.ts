import { createStore } from 'zustand/vanilla';

import type {
  DeliveredNotification,
  NotificationRequest,
  NotificationTrigger,
} from '@/domain/reminders/notificationRequest';
import { listDueTimes } from '@/domain/reminders/schedule';
import type { Clock } from '@/platform/clock';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationResponseListener,
  Notifications,
} from '@/platform/notifications';
import type { Observable } from '@/storage/observable';

import type { StringStorage } from './stringStorage';

const STATE_KEY = 'notifications';
/** The limit of iOS. The fake rejects a request above it, where iOS evicts one silently. */
const MAX_PENDING_REQUESTS = 64;

interface FakeNotificationsState {
  permission: NotificationPermission;
  /** What the user answers at the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  isSchedulingAvailable: boolean;
  hasExactAlarmSetting: boolean;
  /** A request fires at the occurrences of its trigger after `checkedAt`. */
  pending: { request: NotificationRequest; checkedAt: Date }[];
  /** Newest first. A delivery replaces the one with the same request id. */
  tray: DeliveredNotification[];
  /** The last press made while no app listened. The next listener receives it. */
  launchResponse: NotificationResponse | null;
}

export interface FakeNotifications extends Notifications, Observable<FakeNotificationsState> {
  setPermission(permission: NotificationPermission): void;
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  /** While unavailable, `schedule` rejects. */
  setSchedulingAvailable(isAvailable: boolean): void;
  /** Emulates Android 12 or later, from the next launch. */
  addExactAlarmSetting(): void;
  /** Delivers the requests that are due, and returns the tray. Call it after the clock moves. */
  deliverDue(): DeliveredNotification[];
  /** Presses a button, or the body for `open`. Resolves when the listeners have finished. */
  press(id: string, action: NotificationResponse['action']): Promise<NotificationResponse>;
}

const INITIAL_STATE: FakeNotificationsState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  isSchedulingAvailable: true,
  hasExactAlarmSetting: false,
  pending: [],
  tray: [],
  launchResponse: null,
};

function readState(storage: StringStorage): FakeNotificationsState {
  const text = storage.get(STATE_KEY);
  if (text === undefined) return INITIAL_STATE;
  return JSON.parse(text, (key, value: string) =>
    key === 'checkedAt' || key === 'deliveredAt' ? new Date(value) : value,
  );
}

function findLastFiring(trigger: NotificationTrigger, after: Date, now: Date): Date | undefined {
  const range = {
    rangeStart: new Date(after.getTime() + 1),
    rangeEnd: new Date(now.getTime() + 1),
  };
  switch (trigger.kind) {
    case 'immediate':
      return now;
    case 'date':
      return new Date(trigger.at) <= now ? new Date(trigger.at) : undefined;
    case 'daily':
      return listDueTimes({ kind: 'daily', times: [trigger.time] }, range).at(-1);
    case 'weekly': {
      const days = [trigger.weekday];
      return listDueTimes({ kind: 'weekly', times: [trigger.time], days }, range).at(-1);
    }
  }
}

export function createFakeNotifications({
  storage,
  clock,
}: {
  storage: StringStorage;
  clock: Clock;
}): FakeNotifications {
  const store = createStore<FakeNotificationsState>(() => readState(storage));
  const listeners = new Set<NotificationResponseListener>();

  function updateState(changes: Partial<FakeNotificationsState>): void {
    storage.set(STATE_KEY, JSON.stringify({ ...store.getState(), ...changes }));
    store.setState(changes);
  }

  function deliverDue(): DeliveredNotification[] {
    const now = clock.getNow();
    const { permission, pending, tray } = store.getState();
    const deliveries = pending.flatMap(({ request, checkedAt }) => {
      const deliveredAt = findLastFiring(request.trigger, checkedAt, now);
      return deliveredAt ? { request, deliveredAt } : [];
    });
    if (deliveries.length === 0) return tray;

    const firedIds = new Set(deliveries.map(({ request }) => request.id));
    const newTray = [
      ...deliveries,
      ...tray.filter(({ request }) => !firedIds.has(request.id)),
    ].sort((first, second) => second.deliveredAt.getTime() - first.deliveredAt.getTime());
    updateState({
      tray: permission === 'granted' ? newTray : tray,
      pending: pending
        .filter(({ request }) => !firedIds.has(request.id) || 'time' in request.trigger)
        .map(({ request }) => ({ request, checkedAt: now })),
    });
    return store.getState().tray;
  }

  function listPendingExcept(id: string): FakeNotificationsState['pending'] {
    deliverDue();
    return store.getState().pending.filter(({ request }) => request.id !== id);
  }

  function removeFromTray(id: string): void {
    updateState({ tray: deliverDue().filter(({ request }) => request.id !== id) });
  }

  function setPermission(permission: NotificationPermission): void {
    deliverDue();
    updateState({ permission });
  }

  return {
    getSnapshot: store.getState,
    subscribe: store.subscribe,
    setPermission,
    setPromptAnswer: (promptAnswer) => updateState({ promptAnswer }),
    setSchedulingAvailable: (isSchedulingAvailable) => updateState({ isSchedulingAvailable }),
    addExactAlarmSetting: () => updateState({ hasExactAlarmSetting: true }),
    deliverDue,

    async press(id, action) {
      const notification = deliverDue().find(({ request }) => request.id === id);
      if (!notification) throw new Error(`The tray has no notification with id "${id}"`);
      const response = { ...notification, action, opensApp: action === 'open' };
      // As on Android, a button leaves the notification in the tray until the app dismisses it.
      if (action === 'open') removeFromTray(id);
      if (listeners.size === 0) updateState({ launchResponse: response });
      await Promise.all([...listeners].map((listener) => listener(response)));
      return response;
    },

    hasExactAlarmSetting: store.getState().hasExactAlarmSetting,
    getPermission: async () => store.getState().permission,
    openSettings: async () => undefined,
    openExactAlarmSettings: async () => undefined,
    cancel: async (id) => updateState({ pending: listPendingExcept(id) }),
    listDelivered: async () => deliverDue(),
    dismiss: async (id) => removeFromTray(id),

    async requestPermission() {
      const { permission, promptAnswer } = store.getState();
      if (permission === 'undetermined') setPermission(promptAnswer);
      return store.getState().permission;
    },

    async schedule(request) {
      if (!store.getState().isSchedulingAvailable) throw new Error('Simulated scheduling failure');
      const pending = listPendingExcept(request.id);
      if (pending.length >= MAX_PENDING_REQUESTS) {
        throw new Error(`More than ${MAX_PENDING_REQUESTS} requests would be pending`);
      }
      updateState({ pending: [...pending, { request, checkedAt: clock.getNow() }] });
      deliverDue();
    },

    async listScheduled() {
      deliverDue();
      return store.getState().pending.map(({ request }) => request);
    },

    addResponseListener(listener) {
      listeners.add(listener);
      const { launchResponse } = store.getState();
      if (launchResponse) {
        updateState({ launchResponse: null });
        void listener(launchResponse);
      }
      return () => listeners.delete(listener);
    },
  };
}
