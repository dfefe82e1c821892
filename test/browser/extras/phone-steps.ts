import type { Page } from '@playwright/test';

import { openTab } from '@/test/browser/finding/steps';
import { button } from '@/test/browser/support/exercise-screen';

export const NUMBER = '+221770000001';

export const codeField = (page: Page) => page.getByLabel('Code reçu par SMS');
export const codeIn = (message: string) => /\d{6}/.exec(message)![0];

export async function askForCode(page: Page, typed: string) {
  await openTab(page, 'Téléphone');
  await page.getByLabel('Numéro de téléphone').fill(typed);
  await button(page, 'Continuer').click();
}
