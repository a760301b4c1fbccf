export const APP_LOCK_ROUTES = {};
