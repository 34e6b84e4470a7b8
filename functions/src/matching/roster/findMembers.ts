import {
  rankProfiles,
  searchRoster,
  type MemberSearch,
  type Profile,
  type Roster,
} from '@bahane/domain';
import { retry } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readProfiles } from '../../account';
import { readAll, type Backend } from '../../runtime';
import { blockedIdsOf } from '../../safety';
import { rosterLogs, rosters, rosterSheets } from '../collections';
import { unpack } from './packed';

/** A fold can replace a sheet in the middle of a search, which then starts over. */
const SEARCH_RETRIES = 3;

async function openRoster(db: Firestore, cityId: string): Promise<Roster> {
  // The logs are read first: an edit leaves its log only after it has reached a sheet.
  const logs = await readAll(rosterLogs(db).where('cityId', '==', cityId));
  const contents = (await rosters(db).doc(cityId).get()).data();
  const readSheet = async (id: string) => {
    const sheet = (await rosterSheets(db).doc(id).get()).data();
    if (!sheet) throw new Error(`The roster of city ${cityId} has lost sheet ${id}`);
    return unpack(sheet.listings);
  };
  return {
    sheets: contents ? unpack(contents.sheets) : [],
    edits: logs.flatMap(({ entries }) => entries.map(({ edit }) => edit)),
    read: (sheetIds) => Promise.all(sheetIds.map(readSheet)),
  };
}

/** As `findMembers`, for a caller that already leaves out the viewer's blocks. */
export async function searchCity({ db, clock }: Backend, viewer: Profile, search: MemberSearch) {
  if (search.limit <= 0) return { members: [], cursor: [], isExhausted: false };
  const now = clock.now();
  const { ids, cursor } = await retry(
    async () =>
      searchRoster(await openRoster(db, viewer.cityId), search, { viewerId: viewer.id, now }),
    SEARCH_RETRIES,
  );
  const found = await readProfiles(db, ids);
  return {
    members: rankProfiles(viewer, search.ranking, [...found.values()], now),
    cursor,
    isExhausted: ids.length < search.limit && cursor.length === 0,
  };
}

/** The members of the viewer's city whom the viewer may see, best first. */
export async function findMembers(backend: Backend, viewer: Profile, search: MemberSearch) {
  const blocked = await blockedIdsOf(backend.db, viewer.id);
  return searchCity(backend, viewer, {
    ...search,
    leaveOut: [...blocked, ...(search.leaveOut ?? [])],
  });
}
