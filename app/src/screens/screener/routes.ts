export const SCREENER_ROUTES = {};
