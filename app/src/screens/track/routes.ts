export const TRACK_ROUTES = {};
