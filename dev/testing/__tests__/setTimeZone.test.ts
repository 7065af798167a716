import { setTimeZone } from '../setTimeZone';

const NOON_UTC = Date.UTC(2026, 0, 15, 12);

describe('setTimeZone', () => {
  it('changes the local time of Date', () => {
    setTimeZone('Asia/Tokyo');

    expect(new Date(NOON_UTC).getHours()).toBe(21);
  });

  it('leaves a test that does not call it in Europe/Berlin', () => {
    expect(new Date(NOON_UTC).getHours()).toBe(13);
  });

  it('rejects an unknown time zone', () => {
    expect(() => setTimeZone('Europe/Atlantis')).toThrow('Europe/Atlantis');
  });
});
