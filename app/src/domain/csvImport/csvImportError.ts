const MAX_CSV_BYTE_COUNT = 20 * 1024 * 1024;
/** Ten rows a day for 27 years. A million rows fit in MAX_CSV_BYTE_COUNT, but not in a phone's memory. */
export const MAX_CSV_ROW_COUNT = 100_000;
/** A row can hold several readings, and each takes about 1 kB of memory. */
export const MAX_CSV_READING_COUNT = 150_000;
export const MAX_CSV_COLUMN_COUNT = 256;

export type CsvImportErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyReadings'
  | 'tooManyColumns'
  | 'pickerFailed'
  | 'unreadable'
  | 'notText'
  | 'noTable'
  | 'invalidQuotes';

/** A problem with the whole file. A problem with one row is a RejectedRow. */
export class CsvImportError extends Error {
  readonly code: CsvImportErrorCode;
  /** Set for `invalidQuotes`. */
  readonly rowNumber?: number;

  constructor(
    code: CsvImportErrorCode,
    message: string,
    options: ErrorOptions & { rowNumber?: number } = {},
  ) {
    super(message, options);
    this.name = 'CsvImportError';
    this.code = code;
    this.rowNumber = options.rowNumber;
  }
}

export function checkByteCount(byteCount: number): void {
  if (byteCount <= MAX_CSV_BYTE_COUNT) return;
  throw new CsvImportError('tooLarge', `byteCount ${byteCount} exceeds ${MAX_CSV_BYTE_COUNT}`);
}
