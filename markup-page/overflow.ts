/** What is only a little too wide is drawn smaller, which reads better than scrolling. */
const SMALLEST_SCALE = 0.82;

/** KaTeX lets an invisible pixel or two stick out of a subscript. */
const TOLERANCE = 2;

type Excess = { box: HTMLElement; scale: number };

function findExcess(text: HTMLElement): Excess[] {
  if (text.scrollWidth <= text.clientWidth + TOLERANCE) return [];
  const edge = text.getBoundingClientRect().right;
  return [...text.querySelectorAll<HTMLElement>('.box, .formula')].flatMap((box) => {
    if (box.parentElement?.closest('.box') || box.classList.contains('scrolls')) return [];
    const { left, width } = box.getBoundingClientRect();
    const needed = Math.max(width, box.scrollWidth);
    return left + needed > edge + TOLERANCE
      ? { box, scale: (edge - left - TOLERANCE) / needed }
      : [];
  });
}

/** Gives each formula or table that is too wide a box of its own. Reads first, then writes. */
export function containOverflow(root: HTMLElement): void {
  const excess = [...root.querySelectorAll<HTMLElement>('.prose')].flatMap(findExcess);
  let hasShrunk = false;
  for (const { box, scale } of excess) {
    if (scale >= SMALLEST_SCALE && !box.classList.contains('shrunk')) {
      box.classList.add('shrunk');
      box.style.fontSize = `${Math.floor(scale * 100)}%`;
      hasShrunk = true;
    } else {
      box.classList.add('scrolls', 'more-after');
      box.tabIndex = 0;
    }
  }
  // Rules and borders do not shrink with the text, so a shrunk box may still have to scroll.
  if (hasShrunk) containOverflow(root);
}

/** For a new width or text size. */
export function forgetOverflow(root: HTMLElement): void {
  root.querySelectorAll('.shrunk, .scrolls').forEach((box) => {
    box.classList.remove('shrunk', 'scrolls', 'more-before', 'more-after');
    box.removeAttribute('style');
    box.removeAttribute('tabindex');
  });
}

/** Keeps an arrow on each side of a box that has more to show. */
export function watchScrolling(root: HTMLElement): void {
  root.addEventListener(
    'scroll',
    ({ target: box }) => {
      if (!(box instanceof HTMLElement)) return;
      box.classList.toggle('more-before', box.scrollLeft > TOLERANCE);
      box.classList.toggle(
        'more-after',
        box.scrollLeft + box.clientWidth < box.scrollWidth - TOLERANCE,
      );
    },
    { capture: true, passive: true },
  );
}
