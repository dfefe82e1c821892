import type { FigureState, PageTexts } from '@/core/markup/protocol';
import { tellApp } from './bridge';

type Absence = Extract<FigureState, string>;

let figures = new Map<string, FigureState>();
let texts: PageTexts | undefined;

/** Shows the picture, or else its caption and the reason. */
function present(image: HTMLImageElement, absence?: Absence): void {
  if (absence) image.parentElement?.setAttribute('data-notice', texts?.[absence] ?? '');
  else image.parentElement?.removeAttribute('data-notice');
}

function update(image: HTMLImageElement): void {
  image.tabIndex = 0;
  image.setAttribute('role', 'button');
  image.setAttribute('aria-label', [texts?.enlarge, image.alt].filter(Boolean).join(' – '));

  const id = image.dataset.figure;
  const state = id === undefined ? undefined : (figures.get(id) ?? 'loading');
  if (typeof state === 'string') return present(image, state);
  if (state && image.src !== state.dataUri) image.src = state.dataUri;
  if (!image.complete) present(image, 'loading');
  else if (image.naturalWidth > 0) present(image);
}

export function showFigures(root: HTMLElement, pageTexts: PageTexts): void {
  texts = pageTexts;
  root.querySelectorAll('img').forEach(update);
}

export function setFigures(root: HTMLElement, states: Record<string, FigureState>): void {
  figures = new Map(Object.entries(states));
  root.querySelectorAll('img').forEach(update);
}

export function watchFigures(root: HTMLElement, onResize: () => void): void {
  const on = (type: string, react: (image: HTMLImageElement, event: Event) => void) =>
    root.addEventListener(
      type,
      (event) => event.target instanceof HTMLImageElement && react(event.target, event),
      true,
    );
  const enlarge = ({ src, alt }: HTMLImageElement) =>
    tellApp({ type: 'enlarge', uri: src, caption: alt });

  on('load', (image) => {
    present(image);
    onResize();
  });
  on('error', (image) => {
    present(image, image.dataset.figure || navigator.onLine ? 'missing' : 'offline');
    onResize();
  });
  on('click', enlarge);
  on('keydown', (image, event) => {
    if (!(event instanceof KeyboardEvent) || !['Enter', ' '].includes(event.key)) return;
    event.preventDefault();
    enlarge(image);
  });

  window.addEventListener('online', () => {
    const failed = root.querySelectorAll<HTMLImageElement>('[data-notice] > img[src^="https"]');
    failed.forEach((image) => image.setAttribute('src', image.src));
  });
}
