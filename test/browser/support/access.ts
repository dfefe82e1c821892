import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Sent to every frame at every check, so half the size shows in the suite's time. */
const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

async function seriousFindings(page: Page) {
  const axe = new AxeBuilder({ page, axeSource }).options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Fails on a serious axe finding. Axe needs the page's clock to be running. */
export async function checkAccess(page: Page) {
  // Polled, since text has too little contrast while it fades in.
  await expect.poll(() => seriousFindings(page), `Access to ${page.url()}`).toEqual([]);
}
