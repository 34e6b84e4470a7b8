import {
  accountOperations,
  birthYearProblem,
  istanbulDay,
  moveTo,
  Refusal,
  type ParsedInputOf,
  type Profile,
} from '@bahane/domain';
import { commitIfUnchanged, operation, profiles } from '../runtime';
import { isBarred } from './barredAddresses';
import { writeProfile } from './changeProfile';
import { encodePhoto } from './encodePhoto';
import { storePhoto } from './storePhoto';

type Answers = ParsedInputOf<typeof accountOperations.createProfile>;

export const createProfile = operation(
  accountOperations.createProfile,
  async (backend, { id }, answers) => {
    const { db, auth, clock } = backend;
    const ageProblem = birthYearProblem(answers, clock.now());
    if (ageProblem) throw new Refusal(ageProblem);
    // A token outlives a deleted account, and proves no e-mail address by itself.
    const [user] = (await auth.getUsers([{ uid: id }])).users;
    if (!user?.emailVerified || user.disabled) throw new Refusal('signed-out');
    if (await isBarred(backend, user.email ?? '')) throw new Refusal('suspended');

    const photo = answers.photo ? await encodePhoto(answers.photo) : null;
    return commitIfUnchanged(db, async (change) => {
      const existing = await change.read(profiles(db).doc(id));
      if (existing) return existing;
      const photoId = photo && storePhoto(backend, change, id, photo);
      const profile = { ...newProfile(id, answers, clock.now()), photoId };
      await writeProfile(backend, change, { before: null, after: profile });
      return profile;
    });
  },
);

export function newProfile(id: string, answers: Answers, now: number): Profile {
  const nowhere = { cell: null, cellMoves: { day: istanbulDay(now), count: 0 } };
  return {
    id,
    displayName: answers.displayName,
    birthYear: answers.birthYear,
    photoId: null,
    isBarista: answers.isBarista,
    methods: answers.methods,
    tasteNotes: answers.tasteNotes,
    mood: null,
    moodSetAt: null,
    ...answers.home,
    ...moveTo(nowhere, answers.position, now),
    language: answers.language,
    paused: false,
    hidden: false,
    role: 'user',
    status: 'active',
    termsAcceptedAt: now,
    privacyNoticeReadAt: now,
    createdAt: now,
    lastActiveAt: now,
    deletedAt: null,
  };
}
