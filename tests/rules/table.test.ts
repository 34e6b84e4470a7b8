import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { isAllowed, openRules } from './harness';
import { EVERYONE, OPERATIONS, OWNER, type Row } from './row';
import { rowsByContext } from './table';

const rules = await openRules('table');

const requestsOf = (row: Row) => ({
  create: row.create ?? ((ref) => setDoc(ref, row.data)),
  get: getDocFromServer,
  list: (ref) => getDocsFromServer(query(ref.parent, ...(row.list ?? []))),
  update: row.update ?? ((ref) => updateDoc(ref, row.data)),
  delete: deleteDoc,
});

/** Tries every operation as everybody, and names the attempts that got through. */
async function whatIsAllowed(row: Row) {
  const path = row.path ?? `${row.collection.replace(/\{\w+\}/g, OWNER)}/${OWNER}`;
  const allowed = [];
  let prepared;
  for (const operation of OPERATIONS) {
    const exists = operation !== 'create';
    for (const actor of EVERYONE) {
      if (prepared !== exists)
        await rules.given({ ...row.given, ...(exists && { [path]: row.data }) });
      prepared = exists;
      if (!(await isAllowed(requestsOf(row)[operation](doc(rules.as[actor], path))))) continue;
      allowed.push(`${operation} by ${actor}`);
      if (operation !== 'get' && operation !== 'list') prepared = undefined;
    }
  }
  return allowed;
}

describe.each(Object.entries(rowsByContext))('%s', (_, rows) => {
  for (const row of rows) {
    const expected = Object.entries(row.allow).flatMap(([operation, actors]) =>
      actors.map((actor) => `${operation} by ${actor}`),
    );
    const subject = [row.collection, row.when].filter(Boolean).join(' ');

    it(`${subject} allows ${expected.join(', ') || 'nothing'}`, async () => {
      expect((await whatIsAllowed(row)).sort()).toEqual(expected.toSorted());
    });
  }
});
