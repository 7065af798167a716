import Papa from 'papaparse';
import { decodeUtf8 } from '../../domain/csv/decodeUtf8';
import {
  detectLayout,
  isEmptyRow,
  matchColumns,
  type SheetRow,
} from '../../domain/csv/detectLayout';
import type { ColumnMapping } from '../../domain/csv/fields';
import { ImportError, MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../domain/csv/importError';
import { discardDirectories } from '../backup/temporaryFiles';
import type { AppThunk } from '../types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { getVocabulary } from './getVocabulary';
import { forEachInSlices } from '../timeSlices';

const PARSE_CHUNK_LENGTH = 32 * 1024;

/** The library's types list the chunk options only for files, although it streams strings too. */
type StreamConfig = Papa.ParseConfig<string[]> &
  Pick<Papa.ParseLocalConfig<string[]>, 'chunk' | 'chunkSize'>;

export interface Sheet {
  header: SheetRow | null;
  /** The rows below the header that are not empty. */
  rows: readonly SheetRow[];
  /** The columns matched by their headings. */
  mapping: ColumnMapping;
}

export interface PickedSheet extends Sheet {
  fileName: string;
}

/** Resolves with the rows that are not empty, from `firstRowNumber` on. */
function splitRows(text: string, delimiter: string, firstRowNumber: number): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function addRows({ data, errors }: Papa.ParseResult<string[]>): ImportError | null {
    // An error past `data` is in a row that the chunk cuts short, which the next chunk parses again.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    if (errorIndex !== undefined) {
      const errorRowNumber = rowNumber + errorIndex + 1;
      return new ImportError(
        'unclosed_quote',
        `Bad quote in row ${errorRowNumber}`,
        errorRowNumber,
      );
    }
    for (const cells of data) {
      rowNumber += 1;
      if (rowNumber >= firstRowNumber && !isEmptyRow(cells)) {
        rows.push({ rowNumber, cells });
      }
    }
    return rows.length > MAX_ROW_COUNT
      ? new ImportError('too_many_rows', `The file has more than ${MAX_ROW_COUNT} rows`)
      : null;
  }

  return new Promise((resolve, reject) => {
    const config: StreamConfig = {
      delimiter,
      newline: '\n',
      chunkSize: PARSE_CHUNK_LENGTH,
      chunk: (results, parser) => {
        const error = addRows(results);
        if (error) {
          reject(error);
          parser.abort();
        } else {
          parser.pause();
          void yieldToEventLoop().then(() => parser.resume());
        }
      },
      complete: () => resolve(rows),
    };
    Papa.parse<string[]>(text, config);
  });
}

/** Rejects with an `ImportError` when the file as a whole cannot be imported. */
export async function readSheet(bytes: Uint8Array): Promise<Sheet> {
  const textChunks: string[] = [];
  await forEachInSlices(decodeUtf8(bytes), chunk => void textChunks.push(chunk));
  const text = textChunks.join('');
  const vocabulary = getVocabulary();
  await yieldToEventLoop();
  const { delimiter, header } = detectLayout(text, vocabulary);
  await yieldToEventLoop();
  const rows = await splitRows(text, delimiter, (header?.rowNumber ?? 0) + 1);
  if (rows.length === 0) {
    throw new ImportError('empty', 'The file has no data rows');
  }
  return { header, rows, mapping: matchColumns(header?.cells ?? [], vocabulary) };
}

/** Opens the file picker and reads the chosen file. Resolves with null if the user cancels. */
export function pickSheet(): AppThunk<Promise<PickedSheet | null>> {
  return async (_dispatch, _getState, { services: { documentPicker, fileSystem } }) => {
    const document = await documentPicker.pickDocument('csv');
    if (!document) {
      return null;
    }
    try {
      if (document.size > MAX_FILE_BYTES) {
        throw new ImportError('too_large', `size is ${document.size}, above ${MAX_FILE_BYTES}`);
      }
      const sheet = await readSheet(await fileSystem.readBytes(document.uri));
      return { ...sheet, fileName: document.name };
    } finally {
      await discardDirectories(fileSystem, ['pickedDocument']);
    }
  };
}
