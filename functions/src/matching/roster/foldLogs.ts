import { editsBySheet, rewriteSheet, type RosterEdit, type RosterSheet } from '@bahane/domain';
import { limitAsync, sortBy, uniq } from 'es-toolkit';
import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { commitIfUnchanged, readAll, runAll, type Backend, type Change } from '../../runtime';
import { rosterLogs, rosters, rosterSheets, type RosterLog } from '../collections';
import { pack, unpack } from './packed';

/** Keeps a commit well below Firestore's 10 MB. */
const SHEETS_PER_COMMIT = 50;
/** Each holds a commit's sheets in memory, and every city and every erasure may want one. */
const FOLDS_AT_ONCE = 2;

export const foldCity = limitAsync(foldAll, FOLDS_AT_ONCE);

/** Moves logged edits onto their sheets. Searches are right without it; it keeps them cheap. */
export async function foldRosterLogs(backend: Backend): Promise<void> {
  const cityIds = uniq((await readAll(rosterLogs(backend.db))).map(({ cityId }) => cityId));
  await runAll(
    backend,
    cityIds.map((cityId) => () => foldCity(backend, cityId)),
  );
}

async function foldAll(backend: Backend, cityId: string): Promise<void> {
  const { db } = backend;
  const isDone = await commitIfUnchanged(db, async (change) => {
    // The contents are read first: a run that holds stale logs then loses the race for them.
    const roster = await change.read(rosters(db).doc(cityId));
    const sheets = roster ? unpack(roster.sheets) : [];
    const { docs: logs } = await rosterLogs(db).where('cityId', '==', cityId).get();
    const due = editsBySheet(
      sheets,
      logs.flatMap((log) => log.data().entries),
    );
    if (logs.length === 0) return true;
    const taken = due.slice(0, SHEETS_PER_COMMIT);

    const untouched = sheets.filter((sheet) => !taken.some((each) => each.sheet === sheet));
    const rewritten = await Promise.all(
      taken.map(({ sheet, entries }) =>
        replaceSheet(
          backend,
          change,
          sheet,
          entries.map(({ edit }) => edit),
        ),
      ),
    );
    change.set(rosters(db).doc(cityId), {
      sheets: pack(sortBy([...untouched, ...rewritten.flat()], ['from'])),
    });

    const folded = new Set(taken.flatMap(({ entries }) => entries.map(({ nonce }) => nonce)));
    for (const log of logs) change.afterCommit(() => trimLog(log, folded));
    return taken.length === due.length;
  });
  if (!isDone) await foldAll(backend, cityId);
}

async function replaceSheet(
  { db, clock, random }: Backend,
  change: Change,
  sheet: RosterSheet | undefined,
  edits: RosterEdit[],
): Promise<RosterSheet[]> {
  const stored = sheet && (await change.read(rosterSheets(db).doc(sheet.id)));
  if (sheet) change.delete(rosterSheets(db).doc(sheet.id));
  const lines = [...(stored ? unpack(stored.listings) : []), ...edits];
  return rewriteSheet(lines, clock.now()).map(({ listings, ...contents }) => {
    const id = random.id();
    change.set(rosterSheets(db).doc(id), { listings: pack(listings) });
    return { id, ...contents };
  });
}

/** An edit may be applied twice, so this need not be in the commit, where a rush would starve it. */
async function trimLog(log: QueryDocumentSnapshot<RosterLog, RosterLog>, folded: Set<string>) {
  const { cityId, entries } = log.data();
  const done = entries.filter(({ nonce }) => folded.has(nonce));
  const removeDone = async () => {
    if (done.length === 0) return;
    await log.ref.set({ cityId, entries: FieldValue.arrayRemove(...done) }, { merge: true });
  };
  if (done.length < entries.length) await removeDone();
  else await log.ref.delete({ lastUpdateTime: log.updateTime }).catch(removeDone);
}
