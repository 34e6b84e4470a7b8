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

  await test.step('a sheet that is closed as it opens goes away', async () => {
    await page.evaluate(() =>
      new MutationObserver((_, observer) => {
        const close = document.querySelector<HTMLElement>('[role=dialog] [aria-label=Close]');
        if (close) observer.disconnect();
        close?.click();
      }).observe(document.body, { childList: true, subtree: true }),
    );
    await page.getByRole('button', { name: 'Back' }).click();
    await method.click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
