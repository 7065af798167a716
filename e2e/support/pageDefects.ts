import type { Page } from '@playwright/test';

/** Runs in the browser, so it can use nothing from this module's scope. */
function collectDefects(): string[] {
  const MIN_TARGET_SIZE = 44;
  const ROUNDING_TOLERANCE = 0.5;
  const CONTROL_SELECTOR = [
    'button, input, textarea, a[href], [tabindex="0"]',
    ...['button', 'checkbox', 'link', 'menuitem', 'radio', 'slider', 'switch', 'tab'].map(
      role => `[role="${role}"]`,
    ),
  ].join(',');

  function getName(element: HTMLElement): string {
    // An icon is a private-use character, which is not a name.
    return (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim();
  }

  function describeElement(element: HTMLElement): string {
    return `${element.role ?? element.localName} "${getName(element).slice(0, 40)}"`;
  }

  function findVisibleElements(selector: string): HTMLElement[] {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        element.offsetWidth > 0 &&
        !element.closest('[aria-hidden="true"], [inert]'),
    );
  }

  function isInHorizontalScroller({ parentElement }: HTMLElement): boolean {
    if (!parentElement) {
      return false;
    }
    const { overflowX } = getComputedStyle(parentElement);
    return ['auto', 'scroll'].includes(overflowX) || isInHorizontalScroller(parentElement);
  }

  const defects: string[] = [];
  const controls = findVisibleElements(CONTROL_SELECTOR);
  for (const control of controls) {
    const { offsetWidth, offsetHeight } = control;
    if (!control.matches('[role], button, input, textarea, a[href]')) {
      defects.push(`${describeElement(control)} has no role`);
    }
    if (!getName(control)) {
      defects.push(`${describeElement(control)} has no accessible name`);
    }
    if (Math.min(offsetWidth, offsetHeight) < MIN_TARGET_SIZE) {
      defects.push(`${describeElement(control)} measures ${offsetWidth}×${offsetHeight}`);
    }
  }

  // react-native-web gives every Text the attribute dir="auto".
  for (const element of [...controls, ...findVisibleElements('[dir="auto"]')]) {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE;
    if (isOutside && !isInHorizontalScroller(element)) {
      defects.push(`${describeElement(element)} overflows the viewport`);
    }
  }
  return defects;
}

/**
 * Lists each visible control that lacks a role, an accessible name or a 44×44 target, and each
 * control or text that overflows the viewport sideways outside a horizontal scroller.
 */
export function findPageDefects(page: Page): Promise<string[]> {
  return page.evaluate(collectDefects);
}
