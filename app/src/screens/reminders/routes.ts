import { AdherenceLogScreen } from './AdherenceLog.screen';
import { NotificationSettingsScreen } from './NotificationSettings.screen';
import { ReminderFormScreen } from './ReminderForm.screen';
import { SupplyScreen } from './Supply.screen';

export const REMINDER_ROUTES = {
  AdherenceLog: AdherenceLogScreen,
  NotificationSettings: NotificationSettingsScreen,
  ReminderForm: ReminderFormScreen,
  Supply: SupplyScreen,
};
