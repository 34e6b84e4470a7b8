import {
  deleteAll,
  exportDoc,
  exportValue,
  profiles,
  readAll,
  type ReportTarget,
  type Steps,
} from '../runtime';
import { changeProfile } from './changeProfile';
import { photos } from './collections';
import { queueAppleRevocation } from './providers/appleRevocation';

const NEUTRAL_NAMES = { tr: 'Kahvesever', en: 'Coffee lover' };

const member: ReportTarget = {
  async capture({ db }, memberId) {
    const profile = (await profiles(db).doc(memberId).get()).data();
    if (!profile || profile.status === 'deleted') return null;
    return { authorId: memberId, text: profile.displayName, photoId: profile.photoId };
  },
  remove: (backend, memberId) =>
    changeProfile(backend, memberId, ({ language }) => ({
      displayName: NEUTRAL_NAMES[language],
      photoId: null,
    })),
};

export const steps: Steps = {
  profileChanged({ db }, change, { before, after }) {
    if (before?.photoId && before.photoId !== after.photoId) {
      change.delete(photos(db).doc(before.photoId));
    }
  },

  async erase(backend, memberId) {
    const { db, auth } = backend;
    await queueAppleRevocation(backend, memberId);
    await auth.deleteUsers([memberId]);
    await deleteAll(photos(db).where('ownerId', '==', memberId));
    await profiles(db).doc(memberId).delete();
  },

  exportData: ({ db, auth }, memberId) => ({
    email: exportValue(async () => (await auth.getUser(memberId)).email),
    profile: exportDoc(profiles(db).doc(memberId)),
    photoWebpBase64: exportValue(async () => {
      const [photo] = await readAll(photos(db).where('ownerId', '==', memberId).limit(1));
      return photo?.full.toString('base64');
    }),
  }),

  reportTargets: { member },
};
