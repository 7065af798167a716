import type { Page } from '@playwright/test';

/** 60 characters, the limit of a name and of a label. */
const LONG_NAME = 'Philodendron hederaceum Brasil from the long vine by my door';

/** Lengthens the name and the label of every cutting until the next reload. */
export function applyLongNames(page: Page): Promise<void> {
  return page.evaluate(longName => {
    const { store } = window.preview;
    const payload = store.getState().library.aggregates.map(aggregate => ({
      ...aggregate,
      cutting: { ...aggregate.cutting, parentPlant: longName, label: longName },
    }));
    store.dispatch({ type: 'library/aggregatesStored', payload });
  }, LONG_NAME);
}
