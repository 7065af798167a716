import { v5 as createNameBasedUuid } from 'uuid';
import type { CalendarDate } from '../calendar';
import type { CuttingDetails } from '../cuttingActions';
import type { FailureReason, Method, Outcome, Stage } from '../records';
import { INITIAL_STAGE, POTTED_STAGE, ROOT_NUBS_STAGE } from '../stages';
import { normalizeText } from '../text';
import { isEmptyRow, type SheetRow } from './detectLayout';
import { RowReader, type CellProblem, type ReadOptions } from './RowReader';
import type { Vocabulary } from './vocabulary';

/** Changing this, or what `getContentKey` covers, would make earlier imports import again. */
const ROW_ID_NAMESPACE = '0b6f1c52-7a3e-4d19-9c84-5e2f6a71d3b8';

interface Progress {
  stage: Stage;
  firstRootsDate: CalendarDate | null;
  /** Null while the cutting is active. */
  outcome: Outcome | null;
  failureReason: FailureReason | null;
  endDate: CalendarDate | null;
}

export interface ImportedCutting extends Progress {
  id: string;
  details: Omit<CuttingDetails, 'method'> & { method: Method | null };
  sourceCuttingId: string | null;
  splitFromCuttingId: string | null;
}

export type RowProblem = CellProblem | { code: 'duplicate_id' | 'extra_cells' };

export interface ParsedRow {
  rowNumber: number;
  plantName: string;
  /** Null exactly when `problems` is not empty. */
  cutting: ImportedCutting | null;
  problems: readonly RowProblem[];
}

function readProgress(
  reader: RowReader,
  startDate: CalendarDate | null,
  { booleans, failureReasons, outcomes, stages }: Vocabulary,
): Progress {
  const outcomeStatus = reader.readTerm('outcome', outcomes);
  const status = { ...outcomeStatus, ...reader.readTerm('stage', stages) };
  const firstRootsDate = reader.readDate('firstRootsDate', startDate);
  const endDate = reader.readDate('endDate', startDate);
  const isArchived = reader.readTerm('archived', booleans);
  const hasFailureReason =
    !reader.isBlank('failureReason') && reader.findTerm('failureReason', booleans) !== false;
  const failureReason = hasFailureReason
    ? (reader.findTerm('failureReason', failureReasons) ?? 'other')
    : null;

  const statedStage = status.stage ?? (firstRootsDate ? ROOT_NUBS_STAGE : INITIAL_STAGE);
  const endOutcome = statedStage === POTTED_STAGE && !outcomeStatus ? 'potted' : 'none';
  const impliedOutcome = isArchived || endDate ? endOutcome : null;
  const outcome = status.outcome ?? (failureReason ? 'failed' : impliedOutcome);
  if (outcomeStatus?.isActive && outcome !== null) {
    reader.reportProblem('contradiction', 'outcome');
  }
  if (isArchived === false && outcome !== null) {
    reader.reportProblem('contradiction', 'archived');
  }
  return {
    stage: outcome === 'potted' ? POTTED_STAGE : statedStage,
    firstRootsDate,
    outcome,
    failureReason: outcome === 'failed' ? failureReason : null,
    endDate,
  };
}

/** The same for rows that differ only in case, spacing, column order or the spelling of values. */
function getContentKey(details: ImportedCutting['details'], progress: Progress): string {
  const { parentPlant, label, method, startDate, notes, quantity, location } = details;
  const { stage, firstRootsDate, outcome, failureReason, endDate } = progress;
  return JSON.stringify([
    [parentPlant, label, notes, location].map(text => text && normalizeText(text)),
    [method, startDate, quantity, details.hasRootingHormone],
    [stage, firstRootsDate, outcome, failureReason, endDate],
  ]);
}

/** Returns a parser for the rows of one file, which must be given in order. */
export function createRowParser(
  header: SheetRow | null,
  options: ReadOptions,
): (row: SheetRow) => ParsedRow {
  const { vocabulary } = options;
  const occurrenceCountByKey = new Map<string, number>();
  const usedIds = new Set<string>();

  /** Identical rows are separate cuttings, so each occurrence has its own id. */
  function deriveId(contentKey: string): string {
    const occurrenceNumber = (occurrenceCountByKey.get(contentKey) ?? 0) + 1;
    occurrenceCountByKey.set(contentKey, occurrenceNumber);
    return createNameBasedUuid(`${contentKey}#${occurrenceNumber}`, ROW_ID_NAMESPACE);
  }

  return ({ rowNumber, cells }) => {
    const reader = new RowReader(cells, options);
    const plantName = reader.getCell('parentPlant');
    const createRejectedRow = (problems: RowProblem[]) => ({
      rowNumber,
      plantName,
      cutting: null,
      problems,
    });
    if (header && !isEmptyRow(cells.slice(header.cells.length))) {
      return createRejectedRow([{ code: 'extra_cells' }]);
    }
    if (plantName === '') {
      reader.reportProblem('missing', 'parentPlant');
    }
    if (reader.isBlank('startDate')) {
      reader.reportProblem('missing', 'startDate');
    }

    const parentPlant = reader.readName('parentPlant');
    const startDate = reader.readDate('startDate');
    const optionalDetails = {
      label: reader.readName('label'),
      method: reader.readTerm('method', vocabulary.methods),
      quantity: reader.readQuantity() ?? 1,
      location: reader.readName('location'),
      hasRootingHormone: reader.readTerm('hasRootingHormone', vocabulary.booleans) ?? false,
      notes: reader.readNote('notes'),
    };
    const progress = readProgress(reader, startDate, vocabulary);
    if (!parentPlant || !startDate || reader.problems.length > 0) {
      return createRejectedRow(reader.problems);
    }

    const details = { parentPlant, startDate, ...optionalDetails };
    const id = reader.readId('id') ?? deriveId(getContentKey(details, progress));
    if (usedIds.has(id)) {
      return createRejectedRow([{ code: 'duplicate_id' }]);
    }
    usedIds.add(id);
    const sourceCuttingId = reader.readId('sourceCuttingId');
    const splitFromCuttingId = reader.readId('splitFromCuttingId');
    const cutting = { id, details, ...progress, sourceCuttingId, splitFromCuttingId };
    return { rowNumber, plantName: parentPlant, cutting, problems: [] };
  };
}

/** Returns the id of one of an imported cutting's records, which is the same on every device. */
export function deriveRecordId(cuttingId: string, recordName: string): string {
  return createNameBasedUuid(`${cuttingId}/${recordName}`, ROW_ID_NAMESPACE);
}
