import { FIELD_COLUMN_NAMES, FIELDS, MATCHABLE_FIELDS } from '../../domain/csv/fields';
import {
  createTermMap,
  SPREADSHEET_FALSE_VALUES,
  SPREADSHEET_TRUE_VALUES,
  type Status,
  type Vocabulary,
} from '../../domain/csv/vocabulary';
import { FAILURE_REASONS, METHODS, OUTCOMES, STAGES } from '../../domain/records';
import { ROOT_NUBS_STAGE } from '../../domain/stages';
import { i18n } from '../../i18n/i18n';
import { LANGUAGES } from '../../i18n/languages';

type Entry<Value> = [value: Value, terms: string[]];

/** Month names that spreadsheets use and `Intl` lacks: Polish Roman numerals and German "Mrz". */
const EXTRA_MONTH_NAMES = [
  ['I'],
  ['II'],
  ['III', 'Mrz'],
  ['IV'],
  ['V'],
  ['VI'],
  ['VII'],
  ['VIII'],
  ['IX'],
  ['X'],
  ['XI'],
  ['XII'],
];

/** Returns the comma-separated terms of each resource, in every language. */
function getTerms(namespace: 'common' | 'csv', ...keys: string[]): string[] {
  return keys.flatMap(key =>
    LANGUAGES.flatMap(language => {
      const resource: unknown = i18n.getResource(language, namespace, key);
      return typeof resource === 'string' ? resource.split(/[,、]/) : [];
    }),
  );
}

function getValueEntries<Value extends string>(
  group: 'method' | 'outcome' | 'failureReason',
  values: readonly Value[],
): Entry<Value>[] {
  return values.map(value => [
    value,
    [
      value,
      ...getTerms('common', `${group}.${value}`),
      ...getTerms('csv', `synonyms.${group}.${value}`),
    ],
  ]);
}

/** Returns the long and short names of `dates`, in every language. */
function getCalendarNames(unit: 'month' | 'weekday', dates: readonly number[]): string[][] {
  // A month's name can be inflected beside a day, as in Polish.
  const contexts: Intl.DateTimeFormatOptions[] = unit === 'month' ? [{}, { day: 'numeric' }] : [{}];
  const formats = LANGUAGES.flatMap(language =>
    contexts.flatMap(context =>
      ['long', 'short'].map(
        width => new Intl.DateTimeFormat(language, { ...context, [unit]: width, timeZone: 'UTC' }),
      ),
    ),
  );
  return dates.map(date =>
    formats.flatMap(format => {
      const name = format.format(date).replace(/[\d年月日]|\bde\b/g, '');
      return name ? [name, name.replace(/^[\s.]+/, '').slice(0, 4)] : [];
    }),
  );
}

function createVocabulary(): Vocabulary {
  // "None" means no outcome, whereas the label of the stored outcome `none` is "Archived".
  const noOutcomeEntries: Entry<Status>[] = [
    [{}, ['none']],
    [{ isActive: true }, getTerms('csv', 'active', 'synonyms.active')],
  ];
  const outcomeEntries = getValueEntries('outcome', OUTCOMES).map<Entry<Status>>(
    ([outcome, terms]) => [{ outcome }, terms],
  );
  const stageEntries = STAGES.map<Entry<Status>>(stage => [
    { stage },
    getTerms('common', `stage.${stage}`),
  ]);
  const stageNumberEntries = STAGES.map<Entry<Status>>(stage => [
    { stage },
    [`${stage}`, `stage ${stage}`],
  ]);
  const rootedEntry: Entry<Status> = [
    { stage: ROOT_NUBS_STAGE },
    getTerms('csv', 'synonyms.rooted'),
  ];
  const monthDates = Array.from({ length: 12 }, (_, index) => Date.UTC(2000, index));
  const weekDates = Array.from({ length: 7 }, (_, index) => Date.UTC(2000, 0, index + 1));

  return {
    fields: createTermMap([
      ...FIELDS.map(field => [field, [FIELD_COLUMN_NAMES[field]]] as const),
      ...MATCHABLE_FIELDS.map(
        field => [field, getTerms('csv', `field.${field}`, `synonyms.field.${field}`)] as const,
      ),
    ]),
    methods: createTermMap(getValueEntries('method', METHODS)),
    stages: createTermMap([
      ...noOutcomeEntries,
      ...stageNumberEntries,
      ...stageEntries,
      rootedEntry,
      ...outcomeEntries,
    ]),
    outcomes: createTermMap([...noOutcomeEntries, ...outcomeEntries, ...stageEntries, rootedEntry]),
    failureReasons: createTermMap(getValueEntries('failureReason', FAILURE_REASONS)),
    booleans: createTermMap([
      [true, [...SPREADSHEET_TRUE_VALUES, '1', ...getTerms('csv', 'yes', 'synonyms.yes')]],
      [false, [...SPREADSHEET_FALSE_VALUES, '0', 'none', ...getTerms('csv', 'no', 'synonyms.no')]],
    ]),
    blankTerms: createTermMap([[true, ['', 'null', ...getTerms('csv', 'synonyms.blank')]]]),
    months: createTermMap(
      [getCalendarNames('month', monthDates), EXTRA_MONTH_NAMES].flatMap(namesByMonth =>
        namesByMonth.map((names, index) => [index + 1, names] as const),
      ),
    ),
    weekdays: createTermMap([[true, getCalendarNames('weekday', weekDates).flat()]]),
  };
}

let vocabulary: Vocabulary | undefined;

export function getVocabulary(): Vocabulary {
  vocabulary ??= createVocabulary();
  return vocabulary;
}
