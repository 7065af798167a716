import { normalizeText } from '../text';

it.each([
  ['Latin accents', 'GRÜNLILIE', 'grunlilie'],
  ['decomposed accents', 'Gru\u0308nlilie', 'Grünlilie'],
  ['Polish letters', 'Żyworódka Łódź', 'zyworodka lodz'],
  ['the German sharp s', 'Straße', 'STRASSE'],
  ['the Turkish dotted and dotless i', 'İNCİR sarmaşık', 'incir sarmasik'],
  ['Greek accents and the final sigma', 'ΒΑΣΙΛΙΚΟΣ', 'βασιλικός'],
  ['Cyrillic', 'ЁЛКА', 'елка'],
  ['Arabic vowel points', 'نَعْنَاع', 'نعناع'],
  ['character width', 'ﾎﾟﾄｽ', 'ポトス'],
  ['spacing', '  Golden \u00a0 pothos ', 'golden pothos'],
])('ignores %s', (_description, first, second) => {
  expect(normalizeText(first)).toBe(normalizeText(second));
});

it('keeps Japanese voicing marks, which spell a different syllable', () => {
  expect(normalizeText('バラ')).not.toBe(normalizeText('ハラ'));
});
