import { listMessages } from '../../../dev/testing/translations';
import { toTermKey } from '../../domain/csv/vocabulary';
import { LANGUAGES } from '../languages';

const messages = LANGUAGES.flatMap(listMessages);

// Import matches the labels and synonyms of all languages at once, and keeps a term's first value.
it.each([
  ['column', /^csv:(?:synonyms\.)?field\.(\w+)$/],
  ['method', /^(?:common:|csv:synonyms\.)method\.(\w+)$/],
  ['stage', /^common:stage\.(\w+)$/],
  [
    'outcome',
    /^(?:common:outcome\.|csv:(?:synonyms\.)?(?:outcome\.)?)(none|potted|failed|given|active|rooted)$/,
  ],
  ['failure reason', /^(?:common:|csv:synonyms\.)failureReason\.(\w+)$/],
  ['Boolean', /^csv:(?:synonyms\.)?(yes|no|blank)$/],
])('gives each %s term one meaning across all languages', (_groupName, keyPattern) => {
  const valuesByTerm = new Map<string, Set<string>>();
  for (const { namespace, key, text } of messages) {
    const value = keyPattern.exec(`${namespace}:${key}`)?.[1];
    if (value) {
      for (const term of text.split(/[,、]/).map(toTermKey)) {
        valuesByTerm.set(term, new Set(valuesByTerm.get(term)).add(value));
      }
    }
  }

  expect(valuesByTerm.size).toBeGreaterThan(0);
  expect([...valuesByTerm].filter(([, values]) => values.size > 1)).toEqual([]);
});
