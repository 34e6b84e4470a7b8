import {
  accountOperations,
  chatOperations,
  DAY,
  ERASURE_DEADLINE_DAYS,
  ERASURE_DELAY,
  HOUR,
  matchingOperations,
  moderationOperations,
  safetyOperations,
  spotsOperations,
  unseenSanction,
  type ConductRecord,
} from '@bahane/domain';
import { accountFor } from '@bahane/functions/src/account/accountFor';
import { reportTargetFor } from '@bahane/functions/src/safety';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { emailOf } from '../../../dev/seed/account';
import { addMatch } from '../../../dev/seed/matching';
import { addPhone } from '../../../dev/seed/notifications';
import { addVenue } from '../../../dev/seed/spots';
import { outcomeOf, useStage } from '../../support/stage';
import { communityOn, inventPhoto } from './community';

const mail = { send: vi.fn() };
const stage = useStage({ mail });
const { addAdmin, auditLog, profileOf, queue, report, resolve, setPhoto } = communityOn(stage);
const { acknowledgeSanction, liftSuspension, listSuspended, readReportPhoto } =
  moderationOperations;
const recordOf = async ({ id }) =>
  (await stage.db.doc(`conductRecords/${id}`).get()).data() as ConductRecord;
const act = (member) =>
  outcomeOf(stage.call(member, accountOperations.setMood, { mood: 'chatty' }));

async function reportedTip() {
  const [admin, reporter, author, { id: venueId }] = await Promise.all([
    addAdmin(),
    stage.addMember(),
    stage.addMember({ displayName: 'Berk' }),
    addVenue(stage),
  ]);
  const writeTip = (tip) => stage.call(author, spotsOperations.recommendVenue, { venueId, tip });
  const tips = async () => (await stage.call(reporter, spotsOperations.listTips, { venueId })).tips;
  await writeTip('Ucuz takipçi bende');
  await Promise.all(range(2).map(() => report(reporter, 'tip', `${venueId}_${author.id}`)));
  const [filed] = await queue(admin, 'report');
  return { admin, reporter, author, filed, writeTip, tips };
}

test('a report sent twice is one, and keeps the text that its author then changes', async () => {
  const { admin, writeTip } = await reportedTip();
  await writeTip('Harika filtre');
  expect(await queue(admin, 'report')).toMatchObject([
    { copy: { text: 'Ucuz takipçi bende' }, author: { displayName: 'Berk', sanctionCount: 0 } },
  ]);
});

test('a repeat across midnight is the same report, and one a day later is another', async () => {
  const { admin, reporter, filed } = await reportedTip();
  for (const expected of [1, 2, 2]) {
    stage.clock.advance(13 * HOUR);
    await report(reporter, 'tip', filed.targetId);
    expect(await queue(admin, 'report')).toHaveLength(expected);
  }
});

async function reportedLeaver() {
  const [admin, author] = await Promise.all([addAdmin(), stage.addMember({ displayName: 'Berk' })]);
  await setPhoto(author);
  await report(admin, 'member', author.id);
  await stage.call(author, moderationOperations.deleteAccount, {});
  stage.clock.advance(ERASURE_DELAY);
  await stage.runJobs();
  const [filed] = await queue(admin, 'report');
  const consents = { hadBirthday: true, acceptsTerms: true, hasReadPrivacyNotice: true };
  const comeBack = async () =>
    stage.call(
      { id: await accountFor(stage.backend, emailOf(author.id)) },
      accountOperations.createProfile,
      { ...author, ...consents, home: author, position: null },
    );
  const stored = () =>
    stage.db.getAll(...['reports', 'reportPhotos'].map((at) => stage.db.doc(`${at}/${filed.id}`)));
  return { admin, filed, comeBack, stored };
}

test('an open report outlives its author’s account, and a suspension still bars them', async () => {
  const { admin, filed, comeBack, stored } = await reportedLeaver();
  expect(filed).toMatchObject({ author: null, canBarAddress: true, copy: { text: 'Berk' } });
  expect(filed).not.toHaveProperty('authorAddress');
  for (const kept of await stored()) {
    const daysLeft = (kept.get('purgeAt').toMillis() - stage.now()) / DAY;
    expect(daysLeft).toBeLessThan(ERASURE_DEADLINE_DAYS - 1);
  }
  await resolve(admin, filed, 'suspend');
  expect(await outcomeOf(comeBack())).toBe('suspended');
  expect((await stored()).filter(({ exists }) => exists)).toEqual([]);
  expect(await auditLog(admin)).toMatchObject([{ action: 'suspend', label: '' }]);
});

test('a member who leaves and comes back before the decision still answers for it', async () => {
  const { admin, filed, comeBack, stored } = await reportedLeaver();
  const returned = await comeBack();
  expect((await stored()).map((kept) => kept.get('purgeAt'))).toEqual([undefined, undefined]);
  await resolve(admin, filed, 'suspend');
  expect(await act(returned)).toBe('suspended');
});

test('a report keeps the photo that its owner then removes', async () => {
  const [admin, reporter, author] = await Promise.all([
    addAdmin(),
    stage.addMember(),
    stage.addMember(),
  ]);
  await setPhoto(author);
  await report(reporter, 'member', author.id);
  await stage.call(author, accountOperations.editProfile, { photo: null });
  const [{ id }] = await queue(admin, 'report');
  const { webpBase64 } = await stage.call(admin, readReportPhoto, { reportId: id });
  expect(await sharp(Buffer.from(webpBase64, 'base64')).metadata()).toMatchObject({
    format: 'webp',
    width: 8,
  });
});

test('a chat photo can be reported after an unmatch, by its recipient alone', async () => {
  const [admin, reporter, author] = await Promise.all([
    addAdmin(),
    stage.addMember(),
    stage.addMember({ tier: 'premium' }),
  ]);
  const { id: matchId } = await addMatch(stage, author, reporter);
  await stage.call(author, chatOperations.sendPhoto, {
    matchId,
    id: 'photo',
    photo: await inventPhoto(),
  });
  await stage.call(author, matchingOperations.unmatch, { matchId });
  expect(await outcomeOf(report(admin, 'message', `${matchId}_photo`))).toBe('not-found');
  await report(reporter, 'message', `${matchId}_photo`);
  expect(await queue(admin, 'report')).toMatchObject([
    { author: { id: author.id }, copy: { hasPhoto: true } },
  ]);
});

test('dismissing changes nothing for the author, and tells the reporter', async () => {
  const { admin, reporter, author, filed, tips } = await reportedTip();
  const phone = await addPhone(stage, reporter);
  await resolve(admin, filed, 'dismiss', { alsoRemove: true });
  expect(await tips()).toHaveLength(1);
  expect(await recordOf(author)).toBeUndefined();
  expect(await phone.pushes()).toMatchObject([
    { body: expect.stringContaining('nothing against the rules') },
  ]);
  expect(await queue(admin, 'report')).toEqual([]);
});

test('a warning waits until it is acknowledged, and names nobody', async () => {
  const { admin, author, filed, tips } = await reportedTip();
  await resolve(admin, filed, 'warn', { alsoRemove: true });
  expect(await tips()).toEqual([]);
  const at = stage.now();
  expect(unseenSanction(await recordOf(author))).toEqual({
    action: 'warn',
    about: 'tip',
    contentRemoved: true,
    reason: 'No adverts.',
    at,
  });
  await stage.call(author, acknowledgeSanction, { at });
  expect(unseenSanction(await recordOf(author))).toBeUndefined();
});

test('a removal that fails is finished by the next sweep', async () => {
  const { admin, filed, tips } = await reportedTip();
  vi.spyOn(reportTargetFor(stage.backend, 'tip'), 'remove').mockRejectedValueOnce(
    new Error('Cut off'),
  );
  await resolve(admin, filed, 'remove');
  expect(await tips()).toHaveLength(1);
  await stage.runJobs();
  expect(await tips()).toEqual([]);
});

test('a suspension stops and hides a member at once, until it is lifted', async () => {
  const { admin, reporter, author, filed, tips } = await reportedTip();
  const card = () =>
    outcomeOf(stage.call(reporter, matchingOperations.openCard, { memberId: author.id }));
  await resolve(admin, filed, 'suspend');
  expect([await act(author), await card(), await tips()]).toEqual([
    'suspended',
    'member-unavailable',
    [],
  ]);
  expect(mail.send).toHaveBeenLastCalledWith(
    expect.objectContaining({ text: expect.stringContaining('No adverts.') }),
  );
  expect((await stage.call(admin, listSuspended, {})).rows).toMatchObject([
    { id: author.id, reason: 'No adverts.' },
  ]);

  const lift = () =>
    outcomeOf(stage.call(admin, liftSuspension, { memberId: author.id, reason: 'Appeal upheld.' }));
  stage.clock.advance(1);
  expect((await Promise.all([lift(), lift()])).sort()).toEqual(['already-decided', 'ok']);
  expect([await act(author), await card()]).toEqual(['ok', 'ok']);
  expect((await stage.call(admin, listSuspended, {})).rows).toEqual([]);
  expect(await auditLog(admin)).toMatchObject([
    { action: 'lift' },
    { action: 'suspend', subjectName: 'Berk' },
  ]);
});

test('two moderators who decide one report at once give one decision', async () => {
  const { admin, author, filed, tips } = await reportedTip();
  const other = await addAdmin();
  const outcomes = await Promise.all([
    outcomeOf(resolve(admin, filed, 'suspend', { alsoRemove: true })),
    outcomeOf(resolve(other, filed, 'warn')),
  ]);
  expect([...outcomes].sort()).toEqual(['already-decided', 'ok']);
  expect([await act(author), (await tips()).length]).toEqual(
    outcomes[0] === 'ok' ? ['suspended', 0] : ['ok', 1],
  );
  expect((await recordOf(author)).sanctions).toHaveLength(1);
  expect(await auditLog(admin)).toHaveLength(1);
});

test('a reported moderator neither sees the reporter nor decides, and cannot be suspended', async () => {
  const [admin, other, reporter] = await Promise.all([addAdmin(), addAdmin(), stage.addMember()]);
  await report(reporter, 'member', admin.id, 'Bana yazdıkları');
  const [filed] = await queue(admin, 'report');
  expect(filed).toMatchObject({ reporter: null, detail: '' });
  expect(await outcomeOf(resolve(admin, filed, 'dismiss'))).toBe('own-case');
  expect(await outcomeOf(resolve(other, filed, 'suspend'))).toBe('is-moderator');
  await resolve(other, filed, 'remove');
  expect(await profileOf(admin)).toMatchObject({ displayName: 'Coffee lover', status: 'active' });
});

test('a venue without an author can be removed, but nobody can be warned for it', async () => {
  const [admin, reporter, venue] = await Promise.all([
    addAdmin(),
    stage.addMember(),
    addVenue(stage),
  ]);
  await report(reporter, 'venue', venue.id);
  const [filed] = await queue(admin, 'report');
  expect(await outcomeOf(resolve(admin, filed, 'warn'))).toBe('no-author');
  await resolve(admin, filed, 'remove');
  expect(await outcomeOf(report(reporter, 'venue', venue.id))).toBe('not-found');
});

test('"something else" needs a detail, and reports past the daily limit are refused', async () => {
  const [reporter, { id }] = await Promise.all([stage.addMember(), stage.addMember()]);
  const vague = { targetType: 'member', targetId: id, reason: 'other', detail: ' ' } as const;
  expect(await outcomeOf(stage.call(reporter, safetyOperations.report, vague))).toBe(
    'invalid-input',
  );
  await Promise.all(
    range(safetyOperations.report.rate.max).map((n) => report(reporter, 'member', id, `${n}`)),
  );
  expect(await outcomeOf(report(reporter, 'member', id))).toBe('rate-limited');
});
