import { initializeApp } from 'firebase-admin/app';
import { Filter, getFirestore } from 'firebase-admin/firestore';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { tapFirestore } from '../../../dev/stack/firestore/tap';

const { settings, meter } = tapFirestore();
const db = getFirestore(initializeApp({ projectId: 'demo-tap' }, 'tap'));
db.settings(settings);
const beans = db.collection('beans');

beforeAll(async () => {
  const batch = db.batch();
  for (let weight = 0; weight < 1001; weight++) {
    batch.set(beans.doc(`bean-${weight}`), { roast: 'light', weight });
  }
  await batch.commit();
});
afterAll(() => db.terminate());

describe('the meter', () => {
  it.each([
    ['each document of a query', 7, () => beans.limit(7).get()],
    ['an empty query', 1, () => beans.where('roast', '==', 'dark').get()],
    ['documents skipped by an offset', 7, () => beans.offset(5).limit(2).get()],
    ['a missing document', 2, () => db.getAll(beans.doc('bean-1'), beans.doc('none'))],
    ['a count of 1,000', 1, () => beans.where('weight', '>', 0).count().get()],
    ['a count of 1,001', 2, () => beans.count().get()],
  ])('bills %s', async (_, reads, work) => {
    expect(await meter.measure(work)).toMatchObject({ reads, writes: 0 });
  });

  it('bills both halves of a transaction', async () => {
    const cost = await meter.measure(() =>
      db.runTransaction(async (transaction) => {
        const { docs } = await transaction.get(beans.limit(3));
        transaction.update(docs[0].ref, { tasted: true }).update(docs[1].ref, { tasted: true });
      }),
    );
    expect(cost).toMatchObject({ reads: 3, writes: 2 });
  });
});

describe('a query without its index', () => {
  const light = beans.where('roast', '==', 'light');
  const lightOrHeavy = Filter.or(
    Filter.where('roast', '==', 'light'),
    Filter.where('weight', '>', 9),
  );

  it.each([
    ['when sorted', () => light.orderBy('weight').limit(1).get()],
    ['when counted', () => light.where('weight', '>', 1).count().get()],
    ['with OR', () => beans.where(lightOrHeavy).orderBy('weight').limit(1).get()],
    ['over a collection group', () => db.collectionGroup('beans').where('weight', '==', 1).get()],
    ['in a transaction', () => db.runTransaction((t) => t.get(light.orderBy('weight').limit(1)))],
  ])('is refused %s', async (_, run) => {
    await expect(run()).rejects.toThrow(/Missing from firestore.indexes.json: .*"weight"/);
  });
});
