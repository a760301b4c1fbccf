import { ProScreen } from './Pro.screen';

export const PRO_ROUTES = {
  Pro: ProScreen,
};
