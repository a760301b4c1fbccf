import { CsvImportScreen } from './CsvImport.screen';

export const CSV_IMPORT_ROUTES = {
  CsvImport: CsvImportScreen,
};
