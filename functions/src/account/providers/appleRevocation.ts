import { commitIfUnchanged, pagesOf, runAll, type Backend, type Job } from '../../runtime';
import { appleGrants, appleRevocations } from '../collections';

/** Parts the token from the member, so that Apple being down cannot hold up a deletion. */
export function queueAppleRevocation({ db, random }: Backend, memberId: string): Promise<void> {
  return commitIfUnchanged(db, async (change) => {
    const ref = appleGrants(db).doc(memberId);
    const grant = await change.read(ref);
    if (!grant) return;
    change.delete(ref);
    change.set(appleRevocations(db).doc(random.id()), grant);
  });
}

export const revokeAppleTokens: Job = async (backend) => {
  for await (const page of pagesOf(appleRevocations(backend.db))) {
    const revocations = page.map((queued) => async () => {
      await backend.providers.apple.revoke(queued.data().refreshToken);
      await queued.ref.delete();
    });
    await runAll(backend, revocations);
  }
};
