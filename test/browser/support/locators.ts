import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const toggle = (page: Page, name: string) => page.getByRole('checkbox', { name });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name });
export const card = (page: Page, title: string) => page.getByRole('button', { name: title });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const select = (page: Page, name: string) =>
  page.getByRole('combobox', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');
export const toast = (page: Page, text: string) =>
  page.getByRole('alert').filter({ hasText: text });
export const markup = (page: Page, label: string) =>
  page.frameLocator(`iframe[title="${label}"]:visible`).locator('body');
export const offlineStrip = (page: Page) =>
  page.getByRole('status').filter({ hasText: 'Hors ligne' });

/** Covered screens stay in the page, so text is looked for in what is on show. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByRole('main').getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const expectTimer = (page: Page, text: string | RegExp) =>
  expect(page.getByRole('timer')).toContainText(text);
