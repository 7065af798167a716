import { DEFAULT_REMINDER_DETAILS } from '../../../../dev/testing/reminders';
import type { ReminderDetails } from '../../../domain/reminderActions';
import { i18n } from '../../../i18n/i18n';
import { createReminderFormSchema } from '../reminderForm';

const schema = createReminderFormSchema(i18n.getFixedT('en', 'reminders'));

function parseForm(values: Partial<ReminderDetails>) {
  return schema.safeParse({ ...DEFAULT_REMINDER_DETAILS, ...values });
}

function getMessages(values: Partial<ReminderDetails>): string[] {
  return parseForm(values).error?.issues.map(issue => issue.message) ?? [];
}

it.each([0, 61, 1.5, NaN])('refuses an interval of %d', intervalDays => {
  expect(getMessages({ intervalDays })).toEqual(['Choose from 1 to 60 days.']);
});

it.each([1, 60])('accepts an interval of %d', intervalDays => {
  expect(getMessages({ intervalDays })).toEqual([]);
});

it.each([
  [' ', ['Give the task a title.']],
  ['a'.repeat(40), []],
  ['a'.repeat(41), ['Use 40 characters or fewer.']],
])('validates the custom title "%s"', (title, expectedMessages) => {
  expect(getMessages({ kind: 'custom', title })).toEqual(expectedMessages);
});

it('reports the interval and the title together', () => {
  expect(getMessages({ kind: 'custom', title: '', intervalDays: 0 })).toHaveLength(2);
});

it('drops the title of a task that is not custom', () => {
  expect(parseForm({ title: 'a'.repeat(41) }).data?.title).toBe('');
});
