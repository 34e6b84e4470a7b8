import { pick } from 'es-toolkit';
import { wantsNotice } from '@bahane/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { changeEach, deleteAll, exportDoc, exportRows, readAll, type Steps } from '../runtime';
import { writeSubscriber } from './alertSubscribers';
import {
  alertSubscribers,
  devicesOf,
  deviceTokens,
  noticeChoices,
  queuedNotices,
} from './collections';

export const steps: Steps = {
  async profileChanged({ db }, change, { before, after }) {
    if (!before) return;
    const choices = await change.read(noticeChoices(db).doc(after.id));
    if (wantsNotice(choices, 'coffeeNow')) writeSubscriber(change, after, true);

    if (before.language === after.language && before.status === after.status) return;
    for (const { id } of await readAll(devicesOf(db, after.id))) {
      const ref = deviceTokens(db).doc(id);
      if (after.status === 'active') change.update(ref, { language: after.language });
      else change.delete(ref);
    }
  },

  async erase({ db }, memberId) {
    await deleteAll(devicesOf(db, memberId));
    await deleteAll(queuedNotices(db).where('senderId', '==', memberId));
    await changeEach(
      queuedNotices(db).where('memberIds', 'array-contains', memberId),
      (change, _, ref) => change.update(ref, { memberIds: FieldValue.arrayRemove(memberId) }),
    );
    await alertSubscribers(db).doc(memberId).delete();
    await noticeChoices(db).doc(memberId).delete();
  },

  exportData: ({ db }, memberId) => ({
    notificationChoices: exportDoc(noticeChoices(db).doc(memberId)),
    devices: exportRows(devicesOf(db, memberId), (device) =>
      pick(device, ['platform', 'language', 'registeredAt']),
    ),
  }),
};
