import type { Page } from '@playwright/test';

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function send(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}
