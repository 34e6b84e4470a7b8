import { MODERATOR_ALERT_INTERVAL } from '@bahane/domain';
import { sum } from 'es-toolkit';
import { queueNotice } from '../notifications';
import { commitIfUnchanged, profiles, readAll, type Job } from '../runtime';
import { moderatorAlerts } from './collections';
import { workWaitsNotice } from './notices';
import { countWaiting } from './queues';

export const alertModerators: Job = (backend) =>
  commitIfUnchanged(backend.db, async (change) => {
    const { db, clock } = backend;
    const now = clock.now();
    const latest = moderatorAlerts(db).doc('latest');
    const sentAt = (await change.read(latest))?.sentAt ?? 0;
    if (now - sentAt < MODERATOR_ALERT_INTERVAL) return;

    const fresh = sum(Object.values(await countWaiting(db, sentAt)));
    if (fresh === 0) return;
    const moderators = await readAll(profiles(db).where('role', '==', 'admin'));
    change.set(latest, { sentAt: now });
    queueNotice(
      backend,
      change,
      moderators.map(({ id }) => id),
      workWaitsNotice(fresh),
    );
  });
