import { createHash } from 'node:crypto';
import {
  accountOperations,
  firebaseProviderId,
  Refusal,
  type SignInProvider,
} from '@bahane/domain';
import { operation, type Backend } from '../../runtime';
import type { ProviderIdentity } from '../../services/identity/identityProviders';
import { accountFor } from '../accountFor';
import { appleGrants } from '../collections';
import { unseal } from './seal';

export const redeemGrant = operation(
  accountOperations.redeemGrant,
  async (backend, _caller, { grant, verifier }) => {
    const attempt = await unseal(backend, grant);
    // Another app can catch the redirect, but only the one that began knows the verifier.
    const challenge = createHash('sha256').update(verifier).digest('base64url');
    if (!attempt?.code || attempt.challenge !== challenge) throw new Refusal('provider-refused');

    const identity = await backend.providers[attempt.provider].redeem(attempt.code);
    if (identity?.nonce !== attempt.nonce) throw new Refusal('provider-refused');

    const memberId = await linkedAccount(backend, attempt.provider, identity);
    if (attempt.provider === 'apple' && identity.refreshToken) {
      await appleGrants(backend.db).doc(memberId).set({ refreshToken: identity.refreshToken });
    }
    return { idToken: identity.idToken };
  },
);

/** Links here, so that one account per address does not hang on Firebase's own linking rules. */
async function linkedAccount(
  backend: Backend,
  provider: SignInProvider,
  { subject, verifiedEmail: email }: ProviderIdentity,
) {
  const providerId = firebaseProviderId(provider);
  const [linked] = (await backend.auth.getUsers([{ providerId, providerUid: subject }])).users;
  if (linked) return linked.uid;
  if (!email) throw new Refusal('email-unproven');

  const memberId = await accountFor(backend, email);
  await backend.auth.updateUser(memberId, { providerToLink: { providerId, uid: subject, email } });
  return memberId;
}
