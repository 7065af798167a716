import { findDevSources } from '../findDevSources';

describe('findDevSources', () => {
  it.each(['/app/dev/fakes/FakeClock.ts', 'dev/fakes/FakeClock.ts'])('reports %s', source => {
    expect(findDevSources(['/app/index.js', source], '/app')).toEqual([source]);
  });

  it.each(['/dev/app/src/App.tsx', '/dev/app/node_modules/a/dev/b.js', '/dev/app/device/a.ts'])(
    'accepts %s, which is outside the dev directory of /dev/app',
    source => {
      expect(findDevSources([source], '/dev/app')).toEqual([]);
    },
  );
});
