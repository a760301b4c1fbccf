import { AboutYouScreen } from './AboutYou.screen';
import { AcceptDisclaimerScreen } from './AcceptDisclaimer.screen';
import { ChooseUnitsScreen } from './ChooseUnits.screen';
import { WelcomeScreen } from './Welcome.screen';

export const ONBOARDING_ROUTES = {
  Welcome: WelcomeScreen,
  AcceptDisclaimer: AcceptDisclaimerScreen,
  ChooseUnits: ChooseUnitsScreen,
  AboutYou: AboutYouScreen,
};
