import type { CuttingAggregate } from '../../domain/aggregate';
import { toCalendarDate } from '../../domain/calendar';
import { BYTE_ORDER_MARK, formatCsvRows, type CsvValue } from '../../domain/csv/csvText';
import { EXPORT_LAYOUTS, type ExportKind, type ExportLayout } from '../../domain/csv/exportLayouts';
import { i18n } from '../../i18n/i18n';
import type { SharedFile } from '../../services/Sharer';
import { runExclusively } from '../backup/job';
import { createExportUri } from '../backup/temporaryFiles';
import { logDiagnostic } from '../documents/logDiagnostic';
import { showNotice } from '../feedback/feedbackThunks';
import { selectVisibleAggregates } from '../library/librarySelectors';
import { waitForLibrary } from '../library/waitForLibrary';
import type { AppThunk } from '../types';
import { forEachInSlices } from '../timeSlices';

const ROWS_PER_WRITE = 100;

function* generateRowBatches(
  aggregates: readonly CuttingAggregate[],
  layout: ExportLayout,
): Generator<CsvValue[][]> {
  let pendingRows: CsvValue[][] = [];
  for (const aggregate of aggregates) {
    pendingRows = pendingRows.concat(layout.createRows(aggregate));
    while (pendingRows.length >= ROWS_PER_WRITE) {
      yield pendingRows.splice(0, ROWS_PER_WRITE);
    }
  }
  if (pendingRows.length > 0) {
    yield pendingRows;
  }
}

/** Storage order differs between devices and launches, so the file has an order of its own. */
function compareByStartDate(
  { cutting: first }: CuttingAggregate,
  { cutting: second }: CuttingAggregate,
): number {
  if (first.startDate === second.startDate) {
    return first.createdAt - second.createdAt;
  }
  return first.startDate < second.startDate ? -1 : 1;
}

/** Writes the library as it is now to a CSV file, which replaces the previous export. */
export function writeCsvExport(
  kind: ExportKind,
): AppThunk<Promise<{ file: SharedFile; rowCount: number }>> {
  return (dispatch, getState, { services: { clock, fileSystem } }) =>
    runExclusively(fileSystem, async () => {
      await dispatch(waitForLibrary());
      const layout = EXPORT_LAYOUTS[kind];
      const aggregates = [...selectVisibleAggregates(getState())].sort(compareByStartDate);
      const fileName = `snipling-${kind}-${toCalendarDate(clock.getNow())}.csv`;
      const uri = await dispatch(createExportUri(fileName));
      let rowCount = 0;
      await fileSystem.writeText(uri, BYTE_ORDER_MARK + formatCsvRows([layout.header]));
      await forEachInSlices(generateRowBatches(aggregates, layout), rows => {
        rowCount += rows.length;
        return fileSystem.appendText(uri, formatCsvRows(rows));
      });
      return { file: { uri, fileName, mimeType: 'text/csv' }, rowCount };
    });
}

/** Writes the file and opens the share sheet. It never rejects: a failure is shown to the user. */
export function exportCsv(kind: ExportKind): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const { file, rowCount } = await dispatch(writeCsvExport(kind));
      await services.sharer.shareFile(file);
      // An earlier notice would expire behind the share sheet.
      if (rowCount === 0) {
        dispatch(showNotice(i18n.t(`csv:export.${kind}.empty`)));
      }
    } catch {
      dispatch(showNotice(i18n.t('csv:export.failed'), 'error'));
      dispatch(logDiagnostic('csv/export_failed'));
    }
  };
}
