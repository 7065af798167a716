export const MAX_FILE_MEGABYTES = 10;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;

export type ImportErrorReason =
  | 'too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'empty'
  | 'unclosed_quote'
  | 'event_export'
  | 'unreadable';

/** A fault of the whole file, as opposed to a problem in one row. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
    readonly rowNumber: number | null = null,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
