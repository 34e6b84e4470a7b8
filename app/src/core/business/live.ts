import { MAX_CLAIMS, type Brand, type Claim, type Venue } from '@bahane/domain';
import { liveQuery } from '../runtime';

const owned = <Page>(name: string, path: string) =>
  liveQuery<Page[]>(name, (listener, { documents, memberId }) =>
    documents.watchList(
      {
        path,
        where: [
          ['ownerId', '==', memberId],
          ['status', '==', 'approved'],
        ],
        limit: MAX_CLAIMS,
      },
      listener,
    ),
  );

export const ownVenues = owned<Venue>('ownVenues', 'venues');
export const ownBrands = owned<Brand>('ownBrands', 'brands');

export const ownClaims = liveQuery<Claim[]>('ownClaims', (listener, { documents, memberId }) =>
  documents.watchList(
    {
      path: 'claims',
      where: [['claimantId', '==', memberId]],
      orderBy: [['createdAt', 'desc']],
      limit: MAX_CLAIMS,
    },
    listener,
  ),
);
