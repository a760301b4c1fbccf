import { z } from 'zod';

import { localDateSchema, localTimeSchema } from '../dates/localDate';
import { timestampSchema } from '../records/record';

export const NOTIFICATION_ACTIONS = ['taken', 'skipped', 'snoozed'] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

const categoryIdSchema = z.enum(['singleDose', 'multipleDoses', 'singleTask', 'multipleTasks']);
type NotificationCategoryId = z.infer<typeof categoryIdSchema>;

/** The button titles of each category. A task is an appointment, a lab test or a vaccine. */
export const NOTIFICATION_CATEGORIES: Record<
  NotificationCategoryId,
  Record<NotificationAction, string>
> = {
  singleDose: { taken: 'Taken', skipped: 'Skip', snoozed: 'Snooze 10 min' },
  multipleDoses: { taken: 'All taken', skipped: 'Skip all', snoozed: 'Snooze 10 min' },
  singleTask: { taken: 'Done', skipped: 'Skip', snoozed: 'Snooze 10 min' },
  multipleTasks: { taken: 'All done', skipped: 'Skip all', snoozed: 'Snooze 10 min' },
};

const triggerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily'), time: localTimeSchema }),
  /** `weekday` 0 is Sunday. */
  z.object({ kind: z.literal('weekly'), weekday: z.int(), time: localTimeSchema }),
  z.object({ kind: z.literal('date'), at: timestampSchema }),
  z.object({ kind: z.literal('immediate') }),
]);
export type NotificationTrigger = z.infer<typeof triggerSchema>;

export const notificationRequestSchema = z.object({
  /** Scheduling a request replaces the pending one with the same id. */
  id: z.string(),
  title: z.string(),
  body: z.string(),
  /** Null for a notification without buttons. */
  categoryId: categoryIdSchema.nullable(),
  trigger: triggerSchema,
  /** The doses that it covers. `localDate` is null in a repeating request. */
  slots: z.array(
    z.object({
      reminderId: z.string(),
      localDate: localDateSchema.nullable(),
      time: localTimeSchema,
    }),
  ),
});
export type NotificationRequest = z.infer<typeof notificationRequestSchema>;

export interface DeliveredNotification {
  request: NotificationRequest;
  deliveredAt: Date;
}

/** Parsing puts the keys in the schema's order, which makes the JSON texts comparable. */
export function serializeRequest(request: NotificationRequest): string {
  return JSON.stringify(notificationRequestSchema.parse(request));
}
