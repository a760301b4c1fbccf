import { DisclaimerScreen } from './Disclaimer.screen';
import { ProfileScreen } from './Profile.screen';
import { SettingsScreen } from './Settings.screen';

export const SETTINGS_ROUTES = {
  Disclaimer: DisclaimerScreen,
  Profile: ProfileScreen,
  Settings: SettingsScreen,
};
