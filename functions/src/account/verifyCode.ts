import { accountOperations, Refusal } from '@bahane/domain';
import { commitIfUnchanged, fingerprint, operation, type Backend } from '../runtime';
import { accountFor } from './accountFor';
import { signInCodes } from './collections';

export const verifyCode = operation(
  accountOperations.verifyCode,
  async (backend, _caller, { email, code }) => {
    const { isRight, triesLeft } = await spendTry(backend, email, code);
    if (!isRight) throw new Refusal('wrong-code', { count: triesLeft });
    return { token: await backend.auth.createCustomToken(await accountFor(backend, email)) };
  },
);

/** A guess is answered only once its try is stored, so parallel guesses share the same five. */
function spendTry(backend: Backend, email: string, code: string) {
  const ref = signInCodes(backend.db).doc(fingerprint(backend, email));
  return commitIfUnchanged(backend.db, async (change) => {
    const sent = await change.read(ref);
    if (!sent?.codeHash || sent.expiresAt <= backend.clock.now()) throw new Refusal('code-expired');
    if (sent.triesLeft === 0) throw new Refusal('out-of-tries');

    const isRight = sent.codeHash === fingerprint(backend, email, code);
    const triesLeft = sent.triesLeft - 1;
    change.update(ref, { triesLeft, codeHash: isRight ? null : sent.codeHash });
    return { isRight, triesLeft };
  });
}
