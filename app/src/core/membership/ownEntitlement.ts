import type { Entitlement } from '@bahane/domain';
import { liveQuery } from '../runtime';

export const ownEntitlement = liveQuery<Entitlement | null>(
  'ownEntitlement',
  (listener, { documents, memberId }) => documents.watch(`entitlements/${memberId}`, listener),
);
