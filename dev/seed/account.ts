import { DAY, type Position, type Profile, type Tier } from '@bahane/domain';
import { newProfile, writeProfile } from '@bahane/functions/src/account';
import { writeEntitlement } from '@bahane/functions/src/membership';
import { commitIfUnchanged, profiles, type Backend } from '@bahane/functions/src/runtime';

export type MemberSpec = Partial<Profile> & { tier?: Tier; position?: Position };

export const emailOf = (memberId: string) => `${memberId.toLowerCase()}@bahane.test`;

/** A Profile as onboarding would make it, changed as `spec` says. */
export function inventProfile(
  now: number,
  { tier: _, position, ...fields }: MemberSpec & { id: string },
): Profile {
  const profile = newProfile(
    fields.id,
    {
      displayName: 'Deniz',
      birthYear: 1996,
      hadBirthday: true,
      isBarista: false,
      methods: ['pourOver'],
      tasteNotes: ['fruity'],
      home: { cityId: '34', district: null },
      position: position ?? null,
      language: 'en',
      acceptsTerms: true,
      hasReadPrivacyNotice: true,
    },
    now,
  );
  return { ...profile, ...fields };
}

export function setTier(backend: Backend, userId: string, tier: Tier, days = 30) {
  const entitlement = { userId, tier, expiresAt: backend.clock.now() + days * DAY, source: 'seed' };
  return commitIfUnchanged(backend.db, (change) => writeEntitlement(backend, change, entitlement));
}

/** A member with an account, a Profile and all that other contexts derive from it. */
export async function addMember(backend: Backend, spec: MemberSpec = {}): Promise<Profile> {
  const { db, auth, clock, random } = backend;
  const after = inventProfile(clock.now(), { id: random.id(), ...spec });
  const { id, role } = after;
  const customClaims = role === 'admin' ? { role } : {};
  await auth.importUsers([{ uid: id, email: emailOf(id), emailVerified: true, customClaims }]);
  if (spec.tier) await setTier(backend, id, spec.tier);
  await commitIfUnchanged(db, async (change) => {
    const before = (await change.read(profiles(db).doc(id))) ?? null;
    await writeProfile(backend, change, { before, after });
  });
  return after;
}
