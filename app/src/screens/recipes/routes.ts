export const RECIPE_ROUTES = {};
