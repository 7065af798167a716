import { findPageDefects } from './support/pageDefects';
import { expect, test } from './support/test';

const TARGET_STYLE = 'width: 44px; height: 44px';
const ICON_GLYPH = '\u{F0349}';
const WIDE_TEXT = '<div dir="auto" style="width: 500px">Pothos</div>';

test('reports each kind of defect', async ({ page }) => {
  await page.setContent(`
    <div tabindex="0" style="${TARGET_STYLE}">Edit</div>
    <button style="${TARGET_STYLE}">${ICON_GLYPH}</button>
    <button style="width: 44px; height: 43px">Save</button>
    ${WIDE_TEXT}`);

  expect(await findPageDefects(page)).toEqual([
    'div "Edit" has no role',
    'button "" has no accessible name',
    'button "Save" measures 44×43',
    'div "Pothos" overflows the viewport',
  ]);
});

test('accepts overflow inside a horizontal scroller', async ({ page }) => {
  await page.setContent(`<div style="overflow-x: auto">${WIDE_TEXT}</div>`);

  expect(await findPageDefects(page)).toEqual([]);
});
