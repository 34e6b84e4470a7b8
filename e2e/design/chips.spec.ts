import { expect, test } from '../support';

test('a bar brings its chosen chip into view on a small phone', async ({ stage, phone }) => {
  const page = await phone(await stage.addMember({ role: 'admin' }), {
    path: '/admin',
    width: 320,
  });
  const [first, last] = [page.getByRole('radio').first(), page.getByRole('radio').last()];
  for (const chip of [last, first]) {
    await expect(chip).not.toBeInViewport();
    // A real click would scroll to it first.
    await chip.dispatchEvent('click');
    await expect(chip).toBeInViewport({ ratio: 1 });
  }
});
