import type { Locator, Page } from '@playwright/test';

const byRole = (role) => (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const dialog = byRole('dialog');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const textbox = byRole('textbox');
