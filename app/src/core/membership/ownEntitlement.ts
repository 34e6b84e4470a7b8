import { tierOf, type Entitlement, type Tier } from '@bahane/domain';
import { liveQuery, type UseCase } from '../runtime';

export const ownEntitlement = liveQuery<Entitlement | null>(
  'ownEntitlement',
  (listener, { documents, memberId }) => documents.watch(`entitlements/${memberId}`, listener),
);

export const readTier: UseCase<Tier> = (_dispatch, getState, { clock }) =>
  tierOf(ownEntitlement.select(getState()).data, clock.now());
