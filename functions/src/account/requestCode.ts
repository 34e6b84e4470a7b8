import {
  accountOperations,
  CODE_LENGTH,
  CODE_LIFETIME,
  CODE_RESEND_DELAY,
  CODE_TRIES,
  CODES_PER_ADDRESS,
  Refusal,
} from '@bahane/domain';
import { error as logError } from 'firebase-functions/logger';
import { commitIfUnchanged, fingerprint, operation, purgedAt } from '../runtime';
import { CODE_MAILS } from './codeMail';
import { signInCodes } from './collections';

export const requestCode = operation(
  accountOperations.requestCode,
  async (backend, _caller, { email, language }) => {
    const { db, clock, random, mail } = backend;
    const ref = signInCodes(db).doc(fingerprint(backend, email));
    const code = String(random.below(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

    await commitIfUnchanged(db, async (change) => {
      const earlier = (await change.read(ref))?.sentAt ?? [];
      const now = clock.now();
      const sentAt = earlier.filter((time) => now - time < CODES_PER_ADDRESS.windowMs);
      const waitMs = (sentAt.at(-1) ?? 0) + CODE_RESEND_DELAY - now;
      if (waitMs > 0) throw new Refusal('code-just-sent', { waitMs });
      if (sentAt.length >= CODES_PER_ADDRESS.max) throw new Refusal('too-many-codes');

      change.set(ref, {
        codeHash: fingerprint(backend, email, code),
        expiresAt: now + CODE_LIFETIME,
        triesLeft: CODE_TRIES,
        sentAt: [...sentAt, now],
        ...purgedAt(now + CODES_PER_ADDRESS.windowMs),
      });
    });

    try {
      await mail.send({ to: email, ...CODE_MAILS[language](code) });
    } catch (error) {
      // An SMTP error quotes the recipient, who does not belong in a log.
      logError('A sign-in code was not sent', String(error).replaceAll(email, '<recipient>'));
      await commitIfUnchanged(db, async (change) => {
        const unsent = await change.read(ref);
        // A code that someone guessed at still counts, or a broken mailer would give free tries.
        if (unsent?.triesLeft !== CODE_TRIES) return;
        change.update(ref, { codeHash: null, sentAt: unsent.sentAt.slice(0, -1) });
      });
      throw new Refusal('mail-not-sent');
    }
  },
);
