import { HealthImportScreen } from './HealthImport.screen';

export const HEALTH_IMPORT_ROUTES = { HealthImport: HealthImportScreen };
