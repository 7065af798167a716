import { setTimeZone } from '../../../dev/testing/setTimeZone';
import type { LocaleSettings } from '../../services/Device';
import { createFormatters } from '../formatters';

function createSettings(languageTag: string, uses24HourClock = true): LocaleSettings {
  return { languageTags: [languageTag], uses24HourClock, firstWeekday: 1 };
}

describe('formatDate', () => {
  it.each([
    ['en', 'en-US', 'Thursday, March 25, 2027'],
    ['de', 'de-DE', 'Donnerstag, 25. März 2027'],
    ['es', 'es-ES', 'jueves, 25 de marzo de 2027'],
    ['fr', 'fr-FR', 'jeudi 25 mars 2027'],
    ['pl', 'pl-PL', 'czwartek, 25 marca 2027'],
    ['ja', 'ja-JP', '2027年3月25日木曜日'],
  ])('writes a date in %s', (language, languageTag, expectedText) => {
    const { formatDate } = createFormatters(language, createSettings(languageTag));

    expect(formatDate('2027-03-25', 'full')).toBe(expectedText);
  });

  it("follows the phone's regional variant of the language", () => {
    const { formatDate } = createFormatters('en', createSettings('en-GB'));

    expect(formatDate('2027-03-25', 'dayMonth')).toBe('25 Mar');
  });

  it("follows the app's language when the phone has another", () => {
    const { formatDate } = createFormatters('de', createSettings('en-US'));

    expect(formatDate('2027-03-25', 'dayMonth')).toBe('25. März');
  });

  it('keeps the calendar day in a time zone behind UTC', () => {
    setTimeZone('Pacific/Honolulu');
    const { formatDate } = createFormatters('en', createSettings('en-US'));

    expect(formatDate('2027-03-01', 'monthYear')).toBe('March 2027');
  });
});

describe('formatShortDate', () => {
  const { formatShortDate } = createFormatters('en', createSettings('en-US'));

  it('omits the current year', () => {
    expect(formatShortDate('2027-03-25', '2027-12-31')).toBe('Mar 25');
  });

  it('includes any other year', () => {
    expect(formatShortDate('2026-12-31', '2027-01-01')).toBe('Dec 31, 2026');
  });
});

describe('formatTime', () => {
  it('uses the 24-hour clock when the phone does, although the locale does not', () => {
    const { formatTime } = createFormatters('en', createSettings('en-US', true));

    expect(formatTime('18:05')).toBe('18:05');
  });

  it('uses the 12-hour clock when the phone does, although the locale does not', () => {
    const { formatTime } = createFormatters('ja', createSettings('ja-JP', false));

    expect(formatTime('18:05')).toBe('午後6:05');
  });

  it('writes the hour after midnight as 00 on the 24-hour clock', () => {
    const { formatTime } = createFormatters('en', createSettings('en-US', true));

    expect(formatTime('00:30')).toBe('00:30');
  });

  it('writes the hour after midnight as 12 on the 12-hour clock', () => {
    const { formatTime } = createFormatters('en', createSettings('en-US', false));

    expect(formatTime('00:30')).toMatch(/^12:30\sAM$/);
  });
});
