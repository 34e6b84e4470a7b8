import { wantsNotice } from '@bahane/domain';
import { chunk, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readAll } from '../runtime';
import { blockedIdsOf } from '../safety';
import { deviceTokens, noticeChoices, type DeviceToken, type QueuedNotice } from './collections';

const MAX_DISJUNCTIONS = 30;

/** The phones that should get a notice now. Only active accounts have tokens. */
export async function devicesFor(db: Firestore, notice: QueuedNotice): Promise<DeviceToken[]> {
  const groups = chunk(notice.memberIds, MAX_DISJUNCTIONS);
  const found = await Promise.all(
    groups.map((ids) => readAll(deviceTokens(db).where('userId', 'in', ids))),
  );
  const devices = found.flat().filter(({ id }) => notice.deviceIds?.includes(id) ?? true);
  if (devices.length === 0) return [];

  const ownerIds = uniq(devices.map(({ userId }) => userId));
  const [choices, blockedIds] = await Promise.all([
    db.getAll(...ownerIds.map((id) => noticeChoices(db).doc(id))),
    notice.senderId ? blockedIdsOf(db, notice.senderId) : null,
  ]);
  const willing = choices.filter((chosen) => wantsNotice(chosen.data(), notice.kind));
  const willingIds = new Set(willing.map(({ id }) => id));
  return devices.filter(({ userId }) => willingIds.has(userId) && !blockedIds?.has(userId));
}
