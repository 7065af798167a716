import type { NameGroup } from './nameGroups';
import { normalizeText } from './text';

export const MAX_SUGGESTION_COUNT = 8;

/** Returns earlier names that contain `input`: prefix matches first, then the most recent first. */
export function findNameSuggestions(groups: Iterable<NameGroup>, input: string): string[] {
  const query = normalizeText(input);
  return [...groups]
    .filter(({ key, name }) => key.includes(query) && name !== input.trim())
    .sort(
      (first, second) =>
        Number(second.key.startsWith(query)) - Number(first.key.startsWith(query)) ||
        second.lastCreatedAt - first.lastCreatedAt,
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name }) => name);
}
