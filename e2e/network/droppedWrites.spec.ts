import { textbox } from '../moderation/controls';
import { expect, test } from '../support';
import { writesOn } from './writes';

/** Taps the control and loses its call: on the way out, or after the server has answered. */
async function tapAndLose(page, control, operation, lost: 'request' | 'reply') {
  const isTheCall = (request) => request.postData()?.includes(`"operation":"${operation}"`);
  await page.route('**/api', async (route) => {
    if (!isTheCall(route.request())) return route.fallback();
    if (lost === 'reply') await route.fetch();
    return route.abort();
  });
  await Promise.all([page.waitForEvent('requestfailed', isTheCall), control.click()]);
  await page.unrouteAll({ behavior: 'wait' });
}

test('each kind of write outlasts a lost request and a lost reply, and lands once', async ({
  stage,
  phone,
}) => {
  const me = await stage.addMember();
  const page = await phone(me, { path: '/settings' });

  for (const [name, write] of Object.entries(await writesOn(page, stage, me))) {
    const { operation = name, path, taps = [], typed = {}, control, done, stored, live } = write;
    const fields = Object.entries(typed).map(([label, text]) => [textbox(page, label), text]);
    const before = (await stored.get()).size;
    const results = async () => (await stored.get()).size - before;
    async function expectToldAndNothingLost() {
      await expect(page.getByText('We couldn’t reach Bahane.').first()).toBeInViewport();
      for (const [field, text] of fields) await expect(field).toHaveValue(text);
    }

    await test.step(name, async () => {
      if (path) await page.goto(path);
      for (const tap of taps) await tap.click();
      for (const [field, text] of fields) await field.fill(text);

      await tapAndLose(page, control, operation, 'request');
      await expectToldAndNothingLost();
      expect(await results()).toBe(0);

      await tapAndLose(page, control, operation, 'reply');
      expect(await results()).toBe(1);
      if (!live) {
        await expectToldAndNothingLost();
        await control.click();
      }
      await expect(done).toBeVisible();
      await expect(control).toBeHidden();
      expect(await results()).toBe(1);
    });
  }
});
