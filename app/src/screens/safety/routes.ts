import { WarningSignsScreen } from './WarningSigns.screen';

export const SAFETY_ROUTES = { WarningSigns: WarningSignsScreen };
