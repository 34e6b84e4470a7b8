import { BREW_METHODS, TASTE_NOTES } from '@bahane/domain';
import { expect, type Page } from '@playwright/test';
import type { MemberSpec } from '../../dev/seed/account';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The cards beneath it, and those flying off, are hidden from screen readers and so from this. */
export const topCard = (page: Page) => page.getByRole('article');

export const expectOnTop = (page: Page, name: string) =>
  expect(topCard(page)).toHaveAccessibleName(name);

/** Drags the top card sideways, and keeps hold of it. */
export async function pullCard(page: Page, by: number) {
  const box = await topCard(page).boundingBox();
  if (!box) throw new Error('There is no card to drag');
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 3];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + by, y, { steps: 8 });
}

export async function swipeCard(page: Page, by: number) {
  await pullCard(page, by);
  await page.mouse.up();
}

export const VIEWER = {
  displayName: 'Deniz',
  methods: ['pourOver', 'aeroPress'],
  tasteNotes: ['fruity', 'floral'],
} satisfies MemberSpec;

export const LONG_NAME = 'Şehrazat Gülümser Karaosmanlı';

/** In the order of their score with VIEWER: 63, 55, 40, 32, 25 and 0. */
export const NEIGHBOURS: MemberSpec[] = [
  {
    ...VIEWER,
    displayName: 'Defne',
    methods: ['pourOver', 'coldBrew', 'aeroPress'],
    isBarista: true,
    position: { lat: 41.02, lng: 29.02 },
  },
  { ...VIEWER, displayName: 'Kerem', methods: ['aeroPress'] },
  { displayName: 'İpek', methods: ['pourOver'], tasteNotes: ['floral'] },
  { displayName: LONG_NAME, methods: [...BREW_METHODS], tasteNotes: [...TASTE_NOTES] },
  { displayName: 'Mert', methods: ['aeroPress'], tasteNotes: ['nutty'], isBarista: true },
  { displayName: 'Oya', methods: ['espresso'], tasteNotes: ['chocolatey', 'bold'] },
];
