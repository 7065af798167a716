const DRAG_THRESHOLD_PX = 10;

/** A phone cancels a press once the finger drags; a browser still fires `click` after a mouse drag. */
export function suppressClickAfterDrag(): void {
  let start = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.hypot(event.x - start.x, event.y - start.y) > DRAG_THRESHOLD_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
