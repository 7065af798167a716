import { parseCuttings } from './csvTestSupport';

it('reads headings and values in a language other than the current one', async () => {
  expect(
    await parseCuttings('MUTTERPFLANZE;Geschnitten am;Method\nEfeutute;25.03.2026;wasser'),
  ).toMatchObject([
    { details: { parentPlant: 'Efeutute', startDate: '2026-03-25', method: 'water' } },
  ]);
});
