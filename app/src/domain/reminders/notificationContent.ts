import type { NotificationRequest } from './notificationRequest';
import { formatReminderName, type ReminderDetails } from './reminder';

type NotificationContent = Pick<NotificationRequest, 'title' | 'body' | 'categoryId'>;

function formatBody(items: ReminderDetails[], instruction: string, showsNames: boolean): string {
  return showsNames ? `${items.map(formatReminderName).join(', ')}. ${instruction}` : instruction;
}

/** `items` are either all medications or all tasks. */
export function createDueContent(
  items: ReminderDetails[],
  showsNames: boolean,
): NotificationContent {
  const isSingle = items.length === 1;
  if (items.every(({ type }) => type === 'medication')) {
    // A repeating request also fires for a dose that was taken early, so the text never says "take".
    return {
      title: isSingle ? 'A dose is scheduled' : `${items.length} doses are scheduled`,
      body: formatBody(items, 'Check today’s list in Sorrel first.', showsNames),
      categoryId: isSingle ? 'singleDose' : 'multipleDoses',
    };
  }
  return {
    title: isSingle ? 'You have a reminder' : `You have ${items.length} reminders`,
    body: formatBody(items, 'See today’s list in Sorrel.', showsNames),
    categoryId: isSingle ? 'singleTask' : 'multipleTasks',
  };
}

export function createDayBeforeContent(
  items: ReminderDetails[],
  showsNames: boolean,
): NotificationContent {
  return {
    title: 'Coming up tomorrow',
    body: formatBody(items, 'Open Sorrel for the details.', showsNames),
    categoryId: null,
  };
}

export function createRefillContent(
  items: ReminderDetails[],
  showsNames: boolean,
): NotificationContent {
  return {
    title: 'Something may be running low',
    body: formatBody(items, 'Open Sorrel to check what’s left.', showsNames),
    categoryId: null,
  };
}

export function createExpiryNotice(at: Date): NotificationRequest {
  return {
    id: 'expiry-notice',
    title: 'Open Sorrel to keep your reminders right',
    body: 'Your phone needs the next part of your schedule. Opening the app is enough.',
    categoryId: null,
    trigger: { kind: 'date', at: at.toISOString() },
    slots: [],
  };
}

export const TEST_NOTIFICATION: NotificationRequest = {
  id: 'test',
  title: 'Notifications are working',
  body: 'Your reminders will look like this.',
  categoryId: null,
  trigger: { kind: 'immediate' },
  slots: [],
};

export const NOT_RECORDED_NOTIFICATION: NotificationRequest = {
  id: 'not-recorded',
  title: 'That wasn’t recorded',
  body: 'Open Sorrel to check your list and update it there.',
  categoryId: null,
  trigger: { kind: 'immediate' },
  slots: [],
};
