const MAX_CLICK_DISTANCE = 10;

/** A browser clicks at the end of a mouse drag, whereas a swipe on a phone cancels the press. */
export function cancelClicksAfterDrag(): void {
  let start = {x: 0, y: 0};
  addEventListener('pointerdown', ({x, y}) => (start = {x, y}), true);
  addEventListener(
    'click',
    event => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      // `detail` is 0 for a click by keyboard or script.
      if (event.detail > 0 && distance > MAX_CLICK_DISTANCE) {
        event.stopPropagation();
      }
    },
    true,
  );
}
