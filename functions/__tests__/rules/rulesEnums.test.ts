import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  EVENT_TYPES,
  FAILURE_REASONS,
  METHODS,
  OUTCOMES,
  REMINDER_KINDS,
} from '../../../src/domain/records';

const rules = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

function getAllowedStrings(expression: string) {
  const [list = ''] = new RegExp(`${expression} in \\[[^\\]]*`).exec(rules) ?? [];
  return [...list.matchAll(/'(\w+)'/g)].map(([, value]) => value);
}

// The emulator tests cannot notice a value that only the rules have.
describe('firestore.rules', () => {
  it.each([
    ['value', METHODS],
    ['data.outcome', OUTCOMES],
    ['data.failureReason', FAILURE_REASONS],
    ['data.type', EVENT_TYPES],
    ['data.kind', REMINDER_KINDS],
  ])('lists for `%s` exactly the enum of records.ts', (expression, expectedValues) => {
    expect(getAllowedStrings(expression)).toEqual(expectedValues);
  });
});
