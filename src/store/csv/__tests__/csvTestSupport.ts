import type { TestApp } from '../../../../dev/testing/launchApp';
import type { ExportKind } from '../../../domain/csv/exportLayouts';
import type { ImportOptions } from '../../../domain/csv/importActions';
import type { DateOrder } from '../../../domain/csv/parseDate';
import { selectVisibleAggregates } from '../../library/librarySelectors';
import { exportCsv } from '../exportCsv';
import { importRows } from '../importRows';
import { parseSheet } from '../parseSheet';
import { readSheet } from '../readSheet';

export const TODAY = '2026-06-15';
export const IMPORT_OPTIONS: ImportOptions = {
  defaultMethod: 'water',
  reminderTime: '09:00',
  restoresDeleted: false,
};

export function readText(text: string) {
  return readSheet(new TextEncoder().encode(text));
}

export async function parseText(text: string, dateOrder: DateOrder | null = null) {
  const sheet = await readText(text);
  return parseSheet(sheet, { mapping: sheet.mapping, dateOrder }, TODAY);
}

export async function parseRows(text: string, dateOrder: DateOrder | null = null) {
  const { rows } = await parseText(text, dateOrder);
  if (!rows) {
    throw new Error('Expected rows, but parseSheet needs a column mapping or a date order');
  }
  return rows;
}

export async function parseCuttings(text: string) {
  return (await parseRows(text)).map(row => row.cutting);
}

export async function importText(app: TestApp, text: string, options: Partial<ImportOptions> = {}) {
  return app.store.dispatch(importRows(await parseRows(text), { ...IMPORT_OPTIONS, ...options }));
}

/** Returns the text of the file that the share sheet received. */
export async function exportText({ services, store }: TestApp, kind: ExportKind): Promise<string> {
  await store.dispatch(exportCsv(kind));
  return services.fileSystem.getText(services.sharer.sharedFiles.at(-1)?.uri ?? '');
}

export function getAggregates({ store }: TestApp) {
  return selectVisibleAggregates(store.getState());
}

export function getCuttings(app: TestApp) {
  return getAggregates(app).map(({ cutting }) => cutting);
}
