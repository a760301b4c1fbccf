import { truncateCell } from '@/domain/csvImport/cells';
import type { Column } from '@/domain/csvImport/columns';
import {
  CsvImportError,
  MAX_CSV_COLUMN_COUNT,
  MAX_CSV_READING_COUNT,
  MAX_CSV_ROW_COUNT,
  type CsvImportErrorCode,
} from '@/domain/csvImport/csvImportError';
import type { DateOrder } from '@/domain/csvImport/dateCells';
import type { ColumnRole } from '@/domain/csvImport/headers';

export interface FailureText {
  title: string;
  body: string;
}

export const ROLE_LABELS: Record<ColumnRole, string> = {
  date: 'Date',
  time: 'Time',
  dayPeriod: 'AM or PM',
  timeZone: 'Time zone',
  weight: 'Weight',
  remainingPounds: 'Pounds after stones',
  bloodPressure: 'Blood pressure',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  heartRate: 'Heart rate',
  glucose: 'Glucose',
  alcohol: 'Alcohol units',
  note: 'Note',
  person: 'Person',
  kind: 'Type of reading',
  value: 'Value',
  unit: 'Unit',
  ignored: 'Not imported',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

export const SAVE_FAILURE: FailureText = {
  title: 'The import didn’t finish',
  body: 'Your phone may be out of storage. Free up some space and import again. Nothing will be added twice.',
};

const READ_FAILURES: Record<CsvImportErrorCode, FailureText> = {
  tooLarge: {
    title: 'That file is too large',
    body: 'Sorrel can import up to 20 MB at a time. Split it into smaller files.',
  },
  tooManyRows: {
    title: 'That file has too many rows',
    body: `Sorrel can import up to ${formatCount(MAX_CSV_ROW_COUNT, 'row')} at a time. Split it into smaller files.`,
  },
  tooManyReadings: {
    title: 'That file has too many readings',
    body: `Sorrel can import up to ${formatCount(MAX_CSV_READING_COUNT, 'reading')} at a time. Split it into smaller files.`,
  },
  tooManyColumns: {
    title: 'That file has too many columns',
    body: `Sorrel can read up to ${formatCount(MAX_CSV_COLUMN_COUNT, 'column')}. The file needs a row for each date.`,
  },
  pickerFailed: {
    title: 'The file picker didn’t open',
    body: 'Try again. If the file is stored online, download it to this phone first.',
  },
  unreadable: {
    title: 'Sorrel couldn’t open that file',
    body: 'If it’s stored online, download it to this phone and try again.',
  },
  notText: {
    title: 'That isn’t a CSV file',
    body: 'Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that file.',
  },
  noTable: {
    title: 'No readings found',
    body: 'The file needs a row for each reading, with a date and a value in separate columns.',
  },
  invalidQuotes: {
    title: 'A quotation mark is out of place',
    body: 'Remove it in your spreadsheet app, then choose the file again.',
  },
};

export function describeReadFailure(error: unknown): FailureText {
  if (!(error instanceof CsvImportError)) return READ_FAILURES.unreadable;
  const { title, body } = READ_FAILURES[error.code];
  return {
    title: error.rowNumber === undefined ? title : `${title} in row ${error.rowNumber}`,
    body,
  };
}

export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

export function getColumnName({ header, index }: Column): string {
  return truncateCell(header) || `Column ${index + 1}`;
}

export function formatExample({ exampleText }: Column): string {
  return truncateCell(exampleText) || 'Empty';
}
