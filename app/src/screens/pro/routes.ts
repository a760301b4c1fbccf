export const PRO_ROUTES = {};
