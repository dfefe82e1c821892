import type { MarkupReport } from '@/core/markup/protocol';
import { renderMarkup } from '@/core/markup/render';

type TypesetText = { prose: HTMLElement; report: MarkupReport };

const PAUSE_MS = 16;

/** Lets a tap through between two pieces of background work. */
export const pause = () => new Promise((resume) => setTimeout(resume, PAUSE_MS));

/** The texts that a tap may ask for next, by source. */
let upcoming = new Map<string, TypesetText | undefined>();

function typeset(source: string): TypesetText {
  const { html, ...report } = renderMarkup(source);
  const prose = document.createElement('div');
  prose.className = 'prose';
  prose.innerHTML = html;
  return { prose, report };
}

/** Typesets texts ahead of the tap, one at a time. It replaces the previous list. */
export async function prepareTexts(sources: string[]): Promise<void> {
  upcoming = new Map(sources.map((source) => [source, upcoming.get(source)]));
  for (const source of sources) {
    await pause();
    if (upcoming.has(source)) upcoming.set(source, upcoming.get(source) ?? typeset(source));
  }
}

export function takeText(source: string): TypesetText {
  const text = upcoming.get(source) ?? typeset(source);
  upcoming.delete(source);
  return text;
}
