import type { Page } from '@playwright/test';
import { applyLongNames } from '../support/longNames';
import { test } from '../support/test';

const DEMO_PARAMETERS = { sample: 'demo', now: '2027-03-10T08:00' };

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

function clickTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

async function openReminderList(page: Page): Promise<void> {
  await clickTab(page, /^Tasks/);
  await clickButton(page, /^Golden pothos Water change/);
  await clickButton(page, 'Edit reminders');
}

test('tasks', async ({ page, openApp, captureScreenshot }) => {
  await openApp(DEMO_PARAMETERS);
  await clickTab(page, /^Tasks/);
  await captureScreenshot('tasks');

  await clickButton(page, /^Golden pothos Water change/);
  await captureScreenshot('tasks-menu');
  await clickButton(page, 'Close');

  await clickButton(page, /^Location/);
  await captureScreenshot('tasks-location-filter');
  await page.getByRole('radio', { name: 'Bedroom window' }).click();
  await clickTab(page, 'Overdue');
  await captureScreenshot('tasks-no-match');
  await clickButton(page, 'Clear filters');

  await clickTab(page, 'All');
  await clickButton(page, /^Mark these/);
  await captureScreenshot('tasks-completed');
  await clickTab(page, 'Overdue');
  await captureScreenshot('tasks-nothing-overdue');
});

test('calendar and vacation pause', async ({ page, openApp, captureScreenshot }) => {
  await openApp(DEMO_PARAMETERS);
  await clickTab(page, /^Tasks/);
  await clickButton(page, 'Show calendar');
  await captureScreenshot('tasks-calendar');
  await clickButton(page, 'Saturday, March 13, 2027');
  await page.getByText('Days with a dot have something to do.').scrollIntoViewIfNeeded();
  await captureScreenshot('tasks-calendar-empty-day');
  await clickButton(page, 'Show list');

  await clickButton(page, 'Vacation pause');
  await captureScreenshot('tasks-pause-sheet');
  await clickButton(page, 'Pause reminders');
  await captureScreenshot('tasks-paused');
});

test('no tasks', async ({ page, openApp, captureScreenshot }) => {
  await openApp();
  await clickTab(page, /^Tasks/);
  await captureScreenshot('tasks-empty');
});

test('reminders of a cutting', async ({ page, openApp, captureScreenshot }) => {
  await openApp(DEMO_PARAMETERS);
  await openReminderList(page);
  await clickButton(page, 'Pause: Root check');
  await captureScreenshot('reminders');

  await clickButton(page, 'Add reminder');
  await captureScreenshot('reminders-form');
  await page.getByRole('textbox', { name: 'Title' }).fill('W'.repeat(41));
  await page.getByRole('textbox', { name: 'Interval in days' }).fill('61');
  await captureScreenshot('reminders-form-errors');
  await clickButton(page, 'Close');
  await captureScreenshot('reminders-discard');
  await clickButton(page, 'Discard');

  await clickButton(page, 'Edit: Root check');
  await captureScreenshot('reminders-edit');
  await clickButton(page, 'Delete reminder');
  await clickButton(page, 'Snooze: Water change');
  await captureScreenshot('reminders-snooze');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit: Water change');
  await clickButton(page, 'Delete reminder');
  await captureScreenshot('reminders-empty');
});

test('denied permission and long names', async ({ page, openApp, captureScreenshot }) => {
  await openApp(DEMO_PARAMETERS);
  await page.evaluate(() => {
    const { services } = window.preview;
    services.notifier.setPermission('denied');
    services.device.emitResume();
  });
  await applyLongNames(page);
  await clickTab(page, /^Tasks/);
  await clickButton(page, 'Allow notifications');
  await captureScreenshot('tasks-denied-long-names');
  await clickButton(page, /^Philodendron.* Water change/);
  await captureScreenshot('tasks-menu-long-names');
  await clickButton(page, 'Edit reminders');
  await captureScreenshot('reminders-denied-long-names');
  await clickButton(page, 'Back');
  await clickTab(page, 'Settings');
  await page.getByText('Default reminder time').scrollIntoViewIfNeeded();
  await captureScreenshot('reminders-settings');
});
