const MAX_CLICK_DISTANCE = 14;

/**
 * A browser ends a touch with a click on whatever is under the finger by then, which after a long
 * press is the sheet that it opened. A phone does not.
 */
export function preventRetargetedClicks(): void {
  addEventListener('touchend', (event) => {
    const touch = event.changedTouches[0];
    const button = (event.target as Element).closest('[role="button"]');
    if (!touch || !button || !event.cancelable) return;
    if (!button.contains(document.elementFromPoint(touch.clientX, touch.clientY)))
      event.preventDefault();
  });
}

/** A row follows the mouse during a swipe, so the release would also click it. */
export function preventClicksAfterDrag(): void {
  let pressX = 0;
  addEventListener('pointerdown', (event) => (pressX = event.clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isDrag =
        event.pointerType === 'mouse' && Math.abs(event.clientX - pressX) > MAX_CLICK_DISTANCE;
      if (isDrag) event.stopPropagation();
    },
    { capture: true },
  );
}
