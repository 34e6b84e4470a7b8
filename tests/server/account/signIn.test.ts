import {
  accountOperations,
  CODE_LIFETIME,
  CODE_RESEND_DELAY,
  CODES_PER_CALLER,
  HOUR,
} from '@bahane/domain';
import { smtpMailer } from '@bahane/functions/src/services/mail/smtpMailer';
import { countBy, range } from 'es-toolkit';
import getPort from 'get-port';
import { expect, test, vi } from 'vitest';
import { devStack } from '../../../dev/addresses';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();
const EMAIL = 'info@sign-in.test';

const request = (email = EMAIL, language = 'en', ip?) =>
  stage.call(null, accountOperations.requestCode, { email, language }, ip);
const verify = (code, email = EMAIL) =>
  stage.call(null, accountOperations.verifyCode, { email, code });
const uidIn = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
const otherThan = (code, by = 1) => String((Number(code) + by) % 1e6).padStart(6, '0');

async function lastMail() {
  const { host, console: port } = devStack();
  const inbox = await (await fetch(`http://${host}:${port}/inbox`)).json();
  return inbox.find(({ to }) => to.includes(EMAIL));
}

async function mailedCode(email?) {
  await request(email);
  return (await lastMail()).code;
}

test('a mailed code signs in once, and only its keyed hash is stored', async () => {
  const code = await mailedCode();
  const [stored] = (await stage.db.collection('signInCodes').get()).docs;
  expect(JSON.stringify([stored.id, stored.data()])).not.toMatch(new RegExp(`"${code}"|sign-in`));

  const user = await stage.backend.auth.getUser(uidIn(await verify(code)));
  expect(user).toMatchObject({ email: EMAIL, emailVerified: true });
  expect(await outcomeOf(verify(code))).toBe('code-expired');
});

test('the mail is in the app’s language', async () => {
  await request(EMAIL, 'tr');
  expect((await lastMail()).subject).toMatch(/^Bahane giriş kodun: \d{6}$/);
});

test('every way of typing an address reaches one account', async () => {
  const uids = new Set();
  for (const typed of [EMAIL, 'INFO@SIGN-IN.TEST ', ' İNFO@SİGN-İN.TEST', 'ınfo@sign-in.test']) {
    uids.add(uidIn(await verify(await mailedCode(typed), typed)));
    stage.clock.advance(CODE_RESEND_DELAY);
  }
  expect(uids.size).toBe(1);
});

test.each(['info', 'a@b.test, c@d.test', 'a@b.test\r\nBcc: c@d.test', `${'a'.repeat(300)}@b.test`])(
  'what is not one address is refused: %#',
  async (email) => {
    expect(await outcomeOf(request(email))).toBe('invalid-input');
  },
);

test('a code lasts ten minutes, and a newer one replaces it', async () => {
  const first = await mailedCode();
  stage.clock.advance(CODE_LIFETIME);
  expect(await outcomeOf(verify(first))).toBe('code-expired');

  const second = await mailedCode();
  stage.clock.advance(CODE_LIFETIME - 1);
  await expect(verify(otherThan(second))).rejects.toMatchObject({
    code: 'wrong-code',
    details: { count: 4 },
  });
  expect(await outcomeOf(verify(second))).toBe('ok');
});

test('50 guesses at once get 5 tries', async () => {
  const code = await mailedCode();
  const outcomes = await Promise.all(
    range(1, 51).map((by) => outcomeOf(verify(otherThan(code, by)))),
  );
  expect(countBy(outcomes, String)).toEqual({ 'wrong-code': 5, 'out-of-tries': 45 });
  expect(await outcomeOf(verify(code))).toBe('out-of-tries');
});

test('an address gets a code a minute, and five an hour', async () => {
  const burst = await Promise.all(range(4).map(() => outcomeOf(request())));
  expect(countBy(burst, String)).toEqual({ ok: 1, 'code-just-sent': 3 });

  const later = [];
  for (const wait of [...Array(5).fill(CODE_RESEND_DELAY), HOUR]) {
    stage.clock.advance(wait);
    later.push(await outcomeOf(request()));
  }
  expect(later).toEqual(['ok', 'ok', 'ok', 'ok', 'too-many-codes', 'ok']);
});

test('one caller cannot mail any number of addresses', async () => {
  await Promise.all(
    range(CODES_PER_CALLER.max).map(() => outcomeOf(request(EMAIL, 'en', 'first'))),
  );
  expect(await outcomeOf(request('b@sign-in.test', 'en', 'first'))).toBe('rate-limited');
  expect(await outcomeOf(request('b@sign-in.test', 'en', 'second'))).toBe('ok');
});

test('when the mail server is down the member is told, and can retry at once', async () => {
  const down = smtpMailer({ url: `smtp://127.0.0.1:${await getPort()}`, from: EMAIL });
  vi.spyOn(stage.backend.mail, 'send').mockImplementationOnce((mail) => down.send(mail));
  expect(await outcomeOf(request())).toBe('mail-not-sent');
  expect(await outcomeOf(verify(await mailedCode()))).toBe('ok');
});

test('whoever registered an address without proving it does not share its owner’s account', async () => {
  const squatter = await stage.backend.auth.createUser({ email: EMAIL, password: 'not-the-owner' });
  expect(uidIn(await verify(await mailedCode()))).not.toBe(squatter.uid);
});
