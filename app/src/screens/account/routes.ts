import { AccountScreen } from './Account.screen';
import { SignInScreen } from './SignIn.screen';
import { SignInCodeScreen } from './SignInCode.screen';

export const ACCOUNT_ROUTES = { Account: AccountScreen };

/** Navigate to `SignIn` from any screen, also in onboarding. Success returns to that screen. */
export const SIGN_IN_ROUTES = { SignIn: SignInScreen, SignInCode: SignInCodeScreen };
