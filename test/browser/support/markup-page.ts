import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import type { AppMessage, MarkupBlock } from '@/core/markup/protocol';
import { fromRoot } from '@/scripts/runner/paths';

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 4 3"><circle r="2"/></svg>';
export const SAMPLE_FIGURE = `data:image/svg+xml;base64,${btoa(SVG)}`;

const TEXTS = {
  enlarge: 'Agrandir',
  loading: 'Chargement',
  offline: 'Hors ligne',
  missing: 'Indisponible',
  question: 'Question',
};

/** Holds the built page as the app does: sandboxed, inside a 320 px screen, at the height it asks. */
export async function openMarkupPage(page: Page) {
  const heard = [];
  await page.setViewportSize({ width: 320, height: 640 });
  await page.exposeFunction('hear', (message) => heard.push(message));
  await page.setContent(
    '<body style="margin:16px"><iframe sandbox="allow-scripts" style="width:100%;border:0"></iframe>',
  );
  await page.evaluate(
    (html) => {
      const iframe = document.querySelector('iframe');
      window.addEventListener('message', ({ data }) => {
        const message = JSON.parse(data);
        if ('height' in message) iframe.style.height = `${message.height}px`;
        window.hear(message);
      });
      iframe.srcdoc = html;
    },
    readFileSync(fromRoot('generated/markup-page.html'), 'utf8'),
  );

  const last = (type: string) => heard.findLast((message) => message.type === type);
  const send = (message: AppMessage) =>
    page.evaluate((json) => window.frames[0].postMessage(json, '*'), JSON.stringify(message));
  await expect.poll(() => last('ready')).toBeDefined();

  let revision = 0;
  async function show(texts: Partial<MarkupBlock> | Partial<MarkupBlock>[], fontScale = 1) {
    revision += 1;
    const blocks: MarkupBlock[] = [texts]
      .flat()
      .map((text) => ({ key: 'text', source: '', look: 'card', ...text }));
    await send({ type: 'show', revision, content: { blocks, fontScale, texts: TEXTS } });
    await expect.poll(() => last('drawn')?.revision).toBe(revision);
    return last('drawn').reports;
  }

  return { frame: page.frameLocator('iframe'), show, send, last };
}
