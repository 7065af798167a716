import type { FailureReason, Method, Outcome, Stage } from '../records';
import { normalizeText } from '../text';
import type { Field } from './fields';

/** What a word in a stage or outcome column says. People use either column for both. */
export interface Status {
  stage?: Stage;
  outcome?: Outcome;
  isActive?: true;
}

/** Values by `toTermKey` of each word that means them, in order of preference. */
export type TermMap<Value> = ReadonlyMap<string, Value>;

/** The words that import understands, in every language of the app. */
export interface Vocabulary {
  fields: TermMap<Field>;
  methods: TermMap<Method>;
  stages: TermMap<Status>;
  outcomes: TermMap<Status>;
  failureReasons: TermMap<FailureReason>;
  booleans: TermMap<boolean>;
  /** Placeholders such as "n/a". */
  blankTerms: TermMap<true>;
  /** Month numbers from 1 to 12. */
  months: TermMap<number>;
  weekdays: TermMap<true>;
}

/** How spreadsheets in the app's languages save a checkbox or a Boolean cell. */
export const SPREADSHEET_TRUE_VALUES = ['TRUE', 'WAHR', 'VERDADERO', 'VRAI', 'PRAWDA'];
export const SPREADSHEET_FALSE_VALUES = ['FALSE', 'FALSCH', 'FALSO', 'FAUX', 'FAŁSZ'];

const SEPARATOR_PATTERN = /[\s_\-–—.,:?*#/()[\]'’\u200b-\u200f\u2060\ufeff]/g;

/** Returns the form of `text` in which case, accents, spacing and punctuation do not differ. */
export function toTermKey(text: string): string {
  return normalizeText(text).replace(SEPARATOR_PATTERN, '');
}

/** A word that appears twice keeps its first value. */
export function createTermMap<Value>(
  entries: readonly (readonly [value: Value, terms: readonly string[]])[],
): TermMap<Value> {
  const valueByKey = new Map<string, Value>();
  for (const [value, terms] of entries) {
    for (const key of terms.map(toTermKey)) {
      if (!valueByKey.has(key)) {
        valueByKey.set(key, value);
      }
    }
  }
  return valueByKey;
}
