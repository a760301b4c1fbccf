export function ReminderNotificationRouter(): null {
  return null;
}
