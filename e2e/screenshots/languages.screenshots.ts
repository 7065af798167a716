import type { Locator } from '@playwright/test';
import { i18n } from '../../src/i18n/i18n';
import { LANGUAGES } from '../../src/i18n/languages';
import { expect, test } from '../support/test';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.first().evaluate(element => element.scrollIntoView());
}

for (const language of LANGUAGES.filter(candidate => candidate !== 'en')) {
  const { t } = i18n.cloneInstance({ lng: language });

  test.describe(language, () => {
    test.beforeEach(({ openApp }) =>
      openApp({ sample: 'demo', now: '2027-03-10T08:00', sync: 'memory', locale: language }),
    );

    test('tabs', async ({ page, captureScreenshot }) => {
      await expect(page.getByRole('heading', { name: t('home:title') })).toBeVisible();
      await captureScreenshot(`${language}-home`);

      await page.getByRole('tab', { name: t('app:tabs.Insights') }).click();
      // The charts render after the tab's first frame.
      await expect(page.getByText(t('insights:byMethod'))).toBeVisible();
      await captureScreenshot(`${language}-insights`);

      for (const tab of ['Tasks', 'Archive', 'Settings'] as const) {
        await page.getByRole('tab', { name: t(`app:tabs.${tab}`) }).click();
        await captureScreenshot(`${language}-${tab.toLowerCase()}`);
      }

      await scrollToTop(page.getByRole('button', { name: t('sync:syncNow') }));
      await captureScreenshot(`${language}-settings-sync`);
      await scrollToTop(page.getByRole('button', { name: t('settings:theme.title') }));
      await captureScreenshot(`${language}-settings-appearance`);
    });

    test('detail', async ({ page, captureScreenshot }) => {
      await page.getByRole('button', { name: /^Golden pothos/ }).click();
      await captureScreenshot(`${language}-detail`);

      await scrollToTop(
        page.getByRole('button', { name: t('eventType.water_change'), exact: true }),
      );
      await captureScreenshot(`${language}-detail-quick-log`);

      await scrollToTop(page.getByRole('heading', { name: t('cuttingDetail:history.title') }));
      await captureScreenshot(`${language}-detail-history`);

      for (const segment of ['photos', 'reminders'] as const) {
        await page.getByRole('tab', { name: t(`cuttingDetail:segments.${segment}`) }).click();
        await captureScreenshot(`${language}-detail-${segment}`);
      }
    });

    test('archive sheet', async ({ page, captureScreenshot }) => {
      await page.getByRole('button', { name: /^Golden pothos/ }).click();
      await page.getByRole('button', { name: t('cuttingDetail:menu.open') }).click();
      await page.getByRole('button', { name: t('cuttingDetail:menu.markFailed') }).click();
      await captureScreenshot(`${language}-mark-failed`);
    });

    test('form', async ({ page, captureScreenshot }) => {
      await page.getByRole('button', { name: t('home:addCutting') }).click();
      await captureScreenshot(`${language}-form`);

      await page.getByRole('button', { name: t('cuttingForm:moreDetails') }).click();
      await scrollToTop(page.getByText(t('cuttingForm:remindMe')));
      await captureScreenshot(`${language}-form-details`);
    });

    test('upgrade sheet', async ({ page, captureScreenshot }) => {
      const counterLabel = t('purchase:counter', { activeCount: 4, limit: 5 });
      await page.getByRole('button', { name: counterLabel }).click();
      await captureScreenshot(`${language}-upgrade`);
    });
  });
}
