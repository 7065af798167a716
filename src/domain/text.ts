/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const NON_DECOMPOSING_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/**
 * Accents of Latin, Greek and Cyrillic, and the optional vowel points of Hebrew and Arabic. Marks
 * that spell a different syllable, such as Japanese voicing marks and Indic vowel signs, are kept.
 */
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]/g;

/** Returns the form of `text` in which case, accents, character width and spacing do not differ. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(NON_DECOMPOSING_LETTER_PATTERN, letter => BASE_LETTERS[letter] ?? letter)
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns trimmed `text`, or null when it is blank. */
export function toOptionalText(text: string): string | null {
  return text.trim() || null;
}
