import { listMessages, type Message } from '../../../dev/testing/translations';
import { LANGUAGES } from '../languages';

// A plural's "other" form has all of its placeholders, so it stands for the whole key.
const englishMessages = listMessages('en').filter(
  ({ pluralCategory }) => pluralCategory === undefined || pluralCategory === 'other',
);

function getId({ namespace, key }: Message): string {
  return `${namespace}:${key}`;
}

function describeForm(message: Message): string {
  return `${getId(message)} (${message.pluralCategory ?? 'no plural'})`;
}

/** The "one" form may spell its number out, as in "Every day", so its count is not compared. */
function listPlaceholders(text: string, pluralCategory: string | undefined): string[] {
  const placeholders = text.match(/{{.*?}}/g) ?? [];
  return placeholders
    .filter(placeholder => pluralCategory !== 'one' || !placeholder.startsWith('{{count'))
    .sort();
}

describe.each(LANGUAGES)('%s', language => {
  const messages = listMessages(language);

  it('has the English keys, each plural with every category of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedForms = englishMessages.flatMap(message =>
      message.pluralCategory
        ? pluralCategories.map(pluralCategory => describeForm({ ...message, pluralCategory }))
        : [describeForm(message)],
    );

    expect(messages.map(describeForm).sort()).toEqual(expectedForms.sort());
  });

  it('has the English placeholders', () => {
    const englishTextById = new Map(englishMessages.map(message => [getId(message), message.text]));

    const mismatches = messages.filter(message => {
      const englishText = englishTextById.get(getId(message)) ?? '';
      const expectedPlaceholders = listPlaceholders(englishText, message.pluralCategory);
      const placeholders = listPlaceholders(message.text, message.pluralCategory);
      return placeholders.join() !== expectedPlaceholders.join();
    });

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('uses typographic apostrophes', () => {
    expect(messages.filter(({ text }) => text.includes("'"))).toEqual([]);
  });
});

it('keeps French punctuation on the line of its word with a no-break space', () => {
  const breakablePattern = /[^\u00a0][:;?!»%]|«[^\u00a0]/;

  expect(listMessages('fr').filter(({ text }) => breakablePattern.test(text))).toEqual([]);
});
