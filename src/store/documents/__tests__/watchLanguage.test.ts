import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp, relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { getPendingTasks } from '../../../../dev/testing/notifications';
import { i18n } from '../../../i18n/i18n';
import { updatePreferences } from '../documentThunks';

function launchWithPhoneLanguages(...languageTags: string[]): Promise<TestApp> {
  const services = createFakeServices();
  services.device.localeSettings.languageTags = languageTags;
  return launchApp(services);
}

afterEach(() => jest.useRealTimers());

it.each([
  ['de-AT', 'Stecklinge'],
  ['es-419', 'Esquejes'],
  ['fr-CA', 'Boutures'],
  ['pl-PL', 'Sadzonki'],
  ['ja', '挿し木'],
])("follows the phone's locale %s", async (languageTag, expectedTitle) => {
  await launchWithPhoneLanguages(languageTag);

  expect(i18n.t('home:title')).toBe(expectedTitle);
});

it("uses the first of the phone's languages that is supported", async () => {
  await launchWithPhoneLanguages('it-IT', 'fr-FR', 'de-DE');

  expect(i18n.language).toBe('fr');
});

it("uses English when none of the phone's languages is supported", async () => {
  await launchWithPhoneLanguages('it-IT');

  expect(i18n.language).toBe('en');
});

it("follows a change of the phone's language on resume", async () => {
  const { services } = await launchWithPhoneLanguages('de-DE');

  services.device.localeSettings.languageTags = ['es-ES'];
  services.device.emitResume();

  expect(i18n.language).toBe('es');
});

it("prefers the chosen language to the phone's", async () => {
  const { store } = await launchWithPhoneLanguages('de-DE');

  await store.dispatch(updatePreferences({ language: 'pl' }));

  expect(i18n.language).toBe('pl');
});

it('keeps the chosen language after a restart', async () => {
  const app = await launchWithPhoneLanguages('de-DE');
  await app.store.dispatch(updatePreferences({ language: 'pl' }));
  // A new process starts in English, whereas this instance outlives the app.
  await i18n.changeLanguage('en');

  await relaunchApp(app);

  expect(i18n.language).toBe('pl');
});

it("returns to the phone's language when the choice is cleared", async () => {
  const { store } = await launchWithPhoneLanguages('de-DE');
  await store.dispatch(updatePreferences({ language: 'pl' }));

  await store.dispatch(updatePreferences({ language: null }));

  expect(i18n.language).toBe('de');
});

it('rewrites a pending notification in the chosen language', async () => {
  jest.useFakeTimers();
  const app = await launchWithPhoneLanguages('en-US');
  await addCutting(app, { parentPlant: 'Pothos', method: 'water' });
  expect((await getPendingTasks(app))[0]).toContain('Water change: Pothos');

  await app.store.dispatch(updatePreferences({ language: 'de' }));

  expect((await getPendingTasks(app))[0]).toContain('Frisches Wasser: Pothos');
});
