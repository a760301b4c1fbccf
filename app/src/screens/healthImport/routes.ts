export const HEALTH_IMPORT_ROUTES = {};
