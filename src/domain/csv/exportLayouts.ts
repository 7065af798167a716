import { formatISO } from 'date-fns/formatISO';
import type { CuttingAggregate } from '../aggregate';
import { addCalendarDays } from '../calendar';
import { getDayCount } from '../cuttingActions';
import { getHistory } from '../events';
import { getCuttingResult } from '../insights/cuttingResult';
import type { CsvValue } from './csvText';
import { EVENT_COLUMN_NAMES, FIELD_COLUMN_NAMES, FIELDS, type Field } from './fields';

export interface ExportLayout {
  header: string[];
  createRows: (aggregate: CuttingAggregate) => CsvValue[][];
}

const JOINED_FIELDS = [
  'id',
  'parentPlant',
  'label',
  'method',
  'startDate',
  'stage',
  'archived',
  'outcome',
] as const satisfies readonly Field[];

function createEventRows({ cutting, events }: CuttingAggregate): CsvValue[][] {
  const cuttingValues = JOINED_FIELDS.map(field => cutting[field]);
  return getHistory(events).map(({ type, at, note }) => [
    ...cuttingValues,
    type,
    formatISO(at),
    note,
  ]);
}

function createCuttingRows(aggregate: CuttingAggregate): CsvValue[][] {
  const { cutting } = aggregate;
  const { firstRoots } = getCuttingResult(aggregate);
  // Going through "Day N" keeps a date from preceding the start date, which import refuses.
  const getDateOfDay = (dayNumber: number) => addCalendarDays(cutting.startDate, dayNumber - 1);
  const values: Record<Field, CsvValue> = {
    ...cutting,
    firstRootsDate: firstRoots && getDateOfDay(firstRoots.dayNumber),
    endDate: cutting.archived ? getDateOfDay(getDayCount(cutting, cutting.startDate)) : null,
    createdAt: formatISO(cutting.createdAt),
  };
  return [FIELDS.map(field => values[field])];
}

export const EXPORT_LAYOUTS = {
  events: {
    header: [
      ...JOINED_FIELDS.map(field => FIELD_COLUMN_NAMES[field]),
      ...EVENT_COLUMN_NAMES,
      'note',
    ],
    createRows: createEventRows,
  },
  cuttings: {
    header: FIELDS.map(field => FIELD_COLUMN_NAMES[field]),
    createRows: createCuttingRows,
  },
} satisfies Record<string, ExportLayout>;

export type ExportKind = keyof typeof EXPORT_LAYOUTS;
