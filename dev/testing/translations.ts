import { i18n } from '../../src/i18n/i18n';
import type { Language } from '../../src/i18n/languages';

export interface Message {
  namespace: string;
  /** The dotted key, without its plural suffix. */
  key: string;
  pluralCategory: string | undefined;
  text: string;
}

const PLURAL_KEY_PATTERN = /^(.+)_(zero|one|two|few|many|other)$/;

function flattenResource(resource: object, keyPrefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenResource(value, `${keyPrefix}${name}.`),
  );
}

/** Returns every string that i18next holds for `language`, without its fallback. */
export function listMessages(language: Language): Message[] {
  return Object.entries(i18n.getDataByLanguage(language) ?? {}).flatMap(([namespace, resource]) =>
    flattenResource(resource).map(([suffixedKey, text]) => {
      const [, key = suffixedKey, pluralCategory] = PLURAL_KEY_PATTERN.exec(suffixedKey) ?? [];
      return { namespace, key, pluralCategory, text };
    }),
  );
}
