import {
  MINUTE,
  MODERATION_PAGE_SIZE,
  moderationOperations,
  MODERATOR_ALERT_INTERVAL,
} from '@bahane/domain';
import { readApprovedVenue } from '@bahane/functions/src/spots';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { addPhone } from '../../../dev/seed/notifications';
import { inventVenue, saveVenues } from '../../../dev/seed/spots';
import { outcomeOf, useStage } from '../../support/stage';
import { communityOn } from './community';

const stage = useStage();
const { addAdmin, auditLog, queue, submitVenue, suggestCoffee } = communityOn(stage);
const { countQueues, listQueue, reviewBrand, reviewCoffee, reviewVenue } = moderationOperations;
const APPROVED = { status: 'approved' } as const;
const REJECTED = { status: 'rejected', reason: 'Kapanmış.' } as const;

test('a corrected venue goes live under its new name, and its author is told', async () => {
  const [admin, author] = await Promise.all([addAdmin(), stage.addMember()]);
  const phone = await addPhone(stage, author);
  const { id, fields } = await submitVenue(author, 'kuytu demlme');
  await stage.call(admin, reviewVenue, {
    id,
    verdict: { ...APPROVED, corrections: { ...fields, methods: ['espresso'], name: 'Kuytu' } },
  });

  expect(await readApprovedVenue(stage.db, id)).toMatchObject({
    name: 'Kuytu',
    methods: ['espresso'],
  });
  expect(await phone.pushes()).toMatchObject([
    { path: `/venues/${id}`, body: 'Kuytu is now on Bahane. Thank you!' },
  ]);
  expect(await auditLog(admin)).toMatchObject([
    { action: 'correct', label: 'Kuytu', moderatorName: 'Mert' },
  ]);
});

test('everyone who suggested a rejected coffee gets the reason, in their own language', async () => {
  const [admin, ...authors] = await Promise.all([
    addAdmin(),
    stage.addMember({ language: 'tr' }),
    stage.addMember(),
  ]);
  const phones = await Promise.all(authors.map((author) => addPhone(stage, author)));
  await suggestCoffee(authors[0]);
  const { id } = await suggestCoffee(authors[1]);
  expect(await stage.call(admin, countQueues, {})).toMatchObject({
    report: 0,
    venue: 0,
    coffee: 1,
    brand: 1,
  });
  await stage.call(admin, reviewCoffee, { id, verdict: REJECTED });

  expect(await Promise.all(phones.map((phone) => phone.pushes()))).toMatchObject([
    [{ title: 'Önerini ekleyemedik', body: 'Guji 1: Kapanmış.' }],
    [{ title: 'We couldn’t add your suggestion' }],
  ]);
  expect(await stage.call(admin, countQueues, {})).toMatchObject({ coffee: 0, brand: 0 });
});

test.each([
  ['venue', reviewVenue, 'venues'],
  ['coffee', reviewCoffee, 'coffees'],
  ['brand', reviewBrand, 'brands'],
])(
  'two moderators who decide one %s at once give one decision',
  async (kind, review, collection) => {
    const [first, second, author] = await Promise.all([addAdmin(), addAdmin(), stage.addMember()]);
    await Promise.all([submitVenue(author), suggestCoffee(author)]);
    const [{ id }] = await queue(first, kind);
    const outcomes = await Promise.all([
      outcomeOf(stage.call(first, review, { id, verdict: APPROVED })),
      outcomeOf(stage.call(second, review, { id, verdict: REJECTED })),
    ]);

    expect([...outcomes].sort()).toEqual(['already-decided', 'ok']);
    const [action, status] =
      outcomes[0] === 'ok' ? ['approve', 'approved'] : ['reject', 'rejected'];
    expect(await auditLog(first)).toMatchObject([{ action }]);
    expect((await stage.db.doc(`${collection}/${id}`).get()).get('status')).toBe(status);
  },
);

test('the queue is oldest first, and paging skips nothing while items are decided', async () => {
  const admin = await addAdmin();
  const waiting = range(MODERATION_PAGE_SIZE + 5).map((n) =>
    inventVenue(stage, {
      id: `${9 - Math.floor(n / 3)}-${n % 3}`,
      status: 'pending',
      createdAt: 1 + Math.floor(n / 3),
    }),
  );
  await saveVenues(stage, waiting);

  const first = await stage.meter.measure(() => stage.call(admin, listQueue, { kind: 'venue' }));
  expect(first.reads).toBe(MODERATION_PAGE_SIZE + 1);
  const { rows, next } = first.result;
  await stage.call(admin, reviewVenue, { id: next?.id ?? '', verdict: APPROVED });
  const second = await stage.call(admin, listQueue, { kind: 'venue', after: next });
  expect([...rows, ...second.rows].map(({ item }) => item.id)).toEqual(waiting.map(({ id }) => id));
  expect(second.next).toBeNull();
});

test('moderators get one push for new work, however much comes and however often the job runs', async () => {
  const [admin, author] = await Promise.all([addAdmin(), stage.addMember()]);
  const [adminPhone, authorPhone] = await Promise.all([
    addPhone(stage, admin),
    addPhone(stage, author),
  ]);
  const pushesAfter = async (ms) => {
    stage.clock.advance(ms);
    await Promise.all([stage.runJobs(), stage.runJobs()]);
    return adminPhone.pushes();
  };

  await Promise.all([submitVenue(author), submitVenue(author, 'Telve')]);
  expect(await pushesAfter(MINUTE)).toMatchObject([
    { path: '/admin', body: expect.stringContaining('2') },
  ]);
  stage.clock.advance(MINUTE);
  await submitVenue(author, 'Cezve');
  expect(await pushesAfter(MINUTE)).toHaveLength(1);
  expect(await pushesAfter(MODERATOR_ALERT_INTERVAL)).toHaveLength(2);
  expect(await pushesAfter(MODERATOR_ALERT_INTERVAL)).toHaveLength(2);
  expect(await authorPhone.pushes()).toEqual([]);
});
