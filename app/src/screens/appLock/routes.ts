import { AppLockScreen } from './AppLock.screen';

export const APP_LOCK_ROUTES = { AppLock: AppLockScreen };
