/** Runs in the page. Lists text that is cut off or overflows, and targets too small for a thumb. */
export function findLayoutFaults() {
  const SMALLEST_TARGET = 44;
  const faults = [];
  const top = [...document.querySelectorAll('main, [role=dialog]')].at(-1);
  const inSight = selector =>
    [...top.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility() &&
        element.getBoundingClientRect().top > -50_000,
    );
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);

  for (const control of inSight(
    'button, input, textarea, [role=radio], [role=checkbox], [role=tab]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < SMALLEST_TARGET) {
      faults.push(`Small target: ${nameOf(control)}`);
    }
  }

  for (const text of inSight('[dir=auto]:not(input, textarea)')) {
    const isShortenedOnPurpose =
      getComputedStyle(text).textOverflow === 'ellipsis' &&
      !text.closest('[role=tab]');
    const range = new Range();
    range.selectNodeContents(text);
    const own = isShortenedOnPurpose
      ? text.getBoundingClientRect()
      : range.getBoundingClientRect();
    for (let box = text; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'auto') {
        break;
      }
      const { left, right, width } = box.getBoundingClientRect();
      // A trailing space may hang over the edge, and a header's button into its margin.
      const slack = 16;
      if (width > 0 && (own.left < left - slack || own.right > right + slack)) {
        faults.push(`Overflows: ${nameOf(text)}`);
        break;
      }
    }
  }
  return faults;
}
