/** Keys outside this prefix belong to libraries, such as Firebase Auth, and are never touched. */
const ROOT_PREFIX = 'snipling/';

export const FORMAT_VERSION_KEY = `${ROOT_PREFIX}formatVersion`;
export const COMMIT_MARKER_KEY = `${ROOT_PREFIX}commit`;

export const KEY_PREFIXES = {
  /** `<prefix><cuttingId>`: a cutting, its newest records, and the keys of its pages. */
  head: `${ROOT_PREFIX}cutting/`,
  /** `<prefix><cuttingId>/<pageId>`: an immutable array of older records. */
  page: `${ROOT_PREFIX}page/`,
  /** `<prefix><cuttingId>`: a hint that the cutting is active and loads before Home renders. */
  activeHint: `${ROOT_PREFIX}active/`,
  /** `<prefix><name>`: a small value, such as the preferences. */
  document: `${ROOT_PREFIX}document/`,
  /** `<prefix><key>`: the next value of `key` in a transaction. */
  staged: `${ROOT_PREFIX}staged/`,
  /** `<prefix><incidentId>/<key>`: an unreadable value, unchanged. */
  quarantine: `${ROOT_PREFIX}quarantine/`,
} as const;

/** Returns what follows `prefix` in each of the `keys` that start with it. */
export function getKeySuffixes(keys: readonly string[], prefix: string): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
