import { i18n } from '../../../i18n/i18n';
import { parseCuttings } from './csvTestSupport';

it('reads headings and values in a language other than the current one', async () => {
  i18n.addResource('de', 'csv', 'field.parentPlant', 'Mutterpflanze');
  i18n.addResource('de', 'csv', 'synonyms.field.startDate', 'Beginn, geschnitten am');
  i18n.addResource('de', 'common', 'method.water', 'Wasser');

  expect(
    await parseCuttings('MUTTERPFLANZE;Geschnitten am;Method\nEfeutute;25.03.2026;wasser'),
  ).toMatchObject([
    { details: { parentPlant: 'Efeutute', startDate: '2026-03-25', method: 'water' } },
  ]);
});
