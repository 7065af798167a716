import { expect, test } from './support/test';

test('leaves the form’s Save button free while Undo is offered', async ({ page, openApp }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: /^Done/ }).first().click();
  await page.getByRole('button', { name: 'Add cutting' }).click();
  const saveButton = page.getByRole('button', { name: 'Save' });
  const undoButton = page.getByRole('button', { name: 'Undo' });

  await expect(async () => {
    const [saveTop, undoBottom] = await Promise.all([
      saveButton.evaluate(element => element.getBoundingClientRect().top),
      undoButton.evaluate(element => element.getBoundingClientRect().bottom),
    ]);
    expect(undoBottom).toBeLessThan(saveTop);
  }).toPass({ timeout: 15_000 });
});
