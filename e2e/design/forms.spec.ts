import { expect, test } from '../support';

test('a refused form scrolls to its error on a small phone', async ({ stage, phone }) => {
  const member = await stage.addMember({ methods: ['pourOver'] });
  const page = await phone(member, { path: '/profile/edit', width: 320 });
  const method = page.getByRole('checkbox', { name: 'Pour over' });
  await method.click();
  await page.mouse.wheel(0, -2000);
  await expect(page.getByRole('checkbox', { name: 'AeroPress' })).not.toBeInViewport();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose at least 1.')).toBeInViewport({ ratio: 1 });
});
