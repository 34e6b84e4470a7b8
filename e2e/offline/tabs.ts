import type { Page } from '@playwright/test';
import { devStack } from '../../dev/addresses';

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Where Auth, Firestore and the functions are. */
export function backendOrigins() {
  const { host, auth, firestore, functions } = devStack();
  return [auth, firestore, functions].map((port) => `http://${host}:${port}`);
}
