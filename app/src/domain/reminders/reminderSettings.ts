import { z } from 'zod';

/** Notification choices that belong to one device. */
export const reminderSettingsSchema = z.object({
  showsNames: z.boolean(),
  hasOpenedExactAlarmSettings: z.boolean(),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  showsNames: false,
  hasOpenedExactAlarmSettings: false,
};
