import type { MarkupReport, PageContent } from '@/core/markup/protocol';
import { showBlocks } from './blocks';
import { listenToApp, tellApp } from './bridge';
import { setFigures, showFigures, watchFigures } from './figures';
import { containOverflow, forgetOverflow, watchScrolling } from './overflow';
import { prepareTexts } from './texts';
import { loadFonts, warmUp } from './warm-up';

const root = document.body.appendChild(document.createElement('div'));
root.className = 'blocks';

/** A frame that is out of sight gets no animation frames. */
const FRAME_PATIENCE_MS = 80;

let unannounced: { revision: number; reports: Record<string, MarkupReport> } | undefined;
let laidOut = { fit: '', height: 0 };

/** Fits what is too wide, then tells the app the height. A hidden page waits until it is shown. */
function measure(): void {
  const width = root.clientWidth;
  if (width === 0) return;
  const fit = `${width} ${document.documentElement.style.fontSize}`;
  if (fit !== laidOut.fit) forgetOverflow(root);
  containOverflow(root);

  const height = Math.ceil(root.getBoundingClientRect().height);
  if (unannounced) tellApp({ type: 'drawn', height, ...unannounced });
  else if (height !== laidOut.height) tellApp({ type: 'resized', height });
  unannounced = undefined;
  laidOut = { fit, height };
}

function show(revision: number, { blocks, fontScale, texts }: PageContent): void {
  const replacesText = root.childElementCount > 0;
  document.documentElement.style.fontSize = `${100 * fontScale}%`;
  unannounced = { revision, reports: showBlocks(root, blocks, texts) };
  showFigures(root, texts);
  if (!replacesText) return measure();

  // The app uncovers the page as soon as it is told, so the old text must be off the screen first.
  const announce = () => unannounced && measure();
  requestAnimationFrame(announce);
  setTimeout(announce, FRAME_PATIENCE_MS);
}

// Android's WebView may follow a link before the app can refuse, so the page never follows one.
root.addEventListener('click', (event) => {
  const link = event.target instanceof Element && event.target.closest('a');
  if (!link) return;
  event.preventDefault();
  tellApp({ type: 'link', url: link.href });
});

watchFigures(root, measure);
watchScrolling(root);
// Measuring may change the height, which an observer is not allowed to do while it reports.
new ResizeObserver(() => setTimeout(measure)).observe(root);
window.addEventListener('resize', measure);

listenToApp((message) => {
  if (message.type === 'show') show(message.revision, message.content);
  if (message.type === 'prepare') void prepareTexts(message.sources);
  if (message.type === 'figures') setFigures(root, message.figures);
});

void loadFonts().then(() => {
  tellApp({ type: 'ready' });
  return warmUp(() => root.childElementCount > 0);
});
