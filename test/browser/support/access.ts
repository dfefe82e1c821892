import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page) {
  const axe = new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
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
