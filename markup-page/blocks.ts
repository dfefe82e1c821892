import { escapeHtml } from '@/core/markup/escape-html';
import type { MarkupBlock, MarkupReport, PageTexts } from '@/core/markup/protocol';
import { takeText } from './texts';

type Drawn = { block: MarkupBlock; element: HTMLElement; report: MarkupReport };

const BULB =
  '<svg class="bulb" viewBox="0 0 24 24" aria-hidden="true"><path d="M9.5 17.5c0-3.5-3.5-4.5-3.5-9a6 6 0 0 1 12 0c0 4.5-3.5 5.5-3.5 9zM10 20h4M11 22.3h2M12 17.5v-6M10 11l2 .7 2-.7"/></svg>';

/** How long a block puts off laying out its MathML, which only screen readers use. */
const FRESH_MS = 600;

let drawn = new Map<string, Drawn>();

export function drawBlock(block: MarkupBlock): Drawn {
  const { prose, report } = takeText(block.source);
  const heading = block.heading ? `<h2 class="heading">${escapeHtml(block.heading)}</h2>` : '';
  const element = document.createElement('div');
  element.className = `${block.look} fresh`;
  setTimeout(() => element.classList.remove('fresh'), FRESH_MS);
  element.innerHTML = (block.look === 'instructions' ? BULB : '') + heading;
  element.appendChild(prose);
  return { block, element, report };
}

const looksTheSame = (a: MarkupBlock, b: MarkupBlock) =>
  a.source === b.source && a.look === b.look && a.heading === b.heading;

function showQuestions(element: HTMLElement, block: MarkupBlock, texts: PageTexts): void {
  element.querySelectorAll('section').forEach((section, index) => {
    section.hidden = index >= (block.visibleQuestions ?? Infinity);
    if (block.showSplits) section.dataset.split = `${texts.question} ${section.dataset.question}`;
    else delete section.dataset.split;
  });
}

/** Makes `root` show these blocks. Only a block whose text changed is typeset again. */
export function showBlocks(root: HTMLElement, blocks: MarkupBlock[], texts: PageTexts) {
  const previous = drawn;
  drawn = new Map(
    blocks.map((block) => {
      const known = previous.get(block.key);
      const current = known && looksTheSame(known.block, block) ? known : drawBlock(block);
      showQuestions(current.element, block, texts);
      return [block.key, current];
    }),
  );

  for (const [key, old] of previous) if (drawn.get(key) !== old) old.element.remove();
  [...drawn.values()].forEach(({ element }, index) => {
    if (root.children[index] !== element) root.insertBefore(element, root.children[index] ?? null);
  });
  return Object.fromEntries([...drawn].map(([key, { report }]) => [key, report]));
}
