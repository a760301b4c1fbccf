export const CSV_IMPORT_ROUTES = {};
