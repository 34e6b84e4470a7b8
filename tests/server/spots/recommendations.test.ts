import {
  MINUTE,
  recommendationIdOf,
  safetyOperations,
  spotsOperations as spots,
} from '@bahane/domain';
import { profiles } from '@bahane/functions/src/runtime';
import { readApprovedVenue, recommendations, spotsContext } from '@bahane/functions/src/spots';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { inventProfile } from '../../../dev/seed/account';
import { addVenue, inventVenue, saveVenues } from '../../../dev/seed/spots';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();
const venueId = 'cafe';
beforeEach(() => addVenue(stage, { id: venueId, ownerId: 'owner' }));

const recommend = (member, tip = '') => stage.call(member, spots.recommendVenue, { venueId, tip });
const withdraw = (member) => stage.call(member, spots.withdrawRecommendation, { venueId });
const count = async () => (await readApprovedVenue(stage.db, venueId)).recommendCount;
const tipsFor = async (member, before) => {
  const { tips, next } = await stage.call(member, spots.listTips, { venueId, before });
  return [...tips.map(({ text }) => text), ...(next ? await tipsFor(member, next) : [])];
};

async function addCrowd(size) {
  const crowd = range(size).map((index) => inventProfile(stage.now(), { id: `member-${index}` }));
  await Promise.all(crowd.map((member) => profiles(stage.db).doc(member.id).set(member)));
  return crowd;
}

describe('recommending', () => {
  it('leaves the exact count when 50 members toggle at once', async () => {
    const crowd = await addCrowd(50);
    await Promise.all(
      crowd.map(async (member, index) => {
        for (const toggle of [recommend, withdraw, recommend].slice(0, 1 + (index % 3)))
          await toggle(member);
      }),
    );
    expect(await count()).toBe(33);
    expect((await recommendations(stage.db).get()).size).toBe(33);
  });

  it('counts a member once, however often they say it or take it back', async () => {
    const [member] = await addCrowd(1);
    await Promise.all([recommend(member), recommend(member)]);
    await recommend(member, '  Try the filter ');
    expect([await count(), await tipsFor(member)]).toEqual([1, ['Try the filter']]);
    await Promise.all([withdraw(member), withdraw(member)]);
    expect([await count(), await tipsFor(member)]).toEqual([0, []]);
  });

  it('refuses the owner, a long or abusive tip, and a venue that is not approved', async () => {
    const [member] = await addCrowd(1);
    expect(await outcomeOf(recommend(await stage.addMember({ id: 'owner' })))).toBe('own-venue');
    expect(await outcomeOf(recommend(member, 'a'.repeat(201)))).toBe('invalid-input');
    expect(await outcomeOf(recommend(member, 'siktir git'))).toBe('invalid-input');
    await addVenue(stage, { id: venueId, status: 'pending' });
    expect(await outcomeOf(recommend(member))).toBe('not-found');
  });

  it('pages my recommendations, each once', async () => {
    const [member] = await addCrowd(1);
    const all = range(21).map(() => inventVenue(stage));
    await saveVenues(stage, all);
    await Promise.all(
      all.map(({ id }) => stage.call(member, spots.recommendVenue, { venueId: id, tip: '' })),
    );
    const first = await stage.call(member, spots.listMyRecommendations, {});
    const second = await stage.call(member, spots.listMyRecommendations, { after: first.next });
    const listed = [...first.recommendations, ...second.recommendations].map(
      ({ venue }) => venue.id,
    );
    expect(listed.sort()).toEqual(all.map(({ id }) => id).sort());
    expect(second.next).toBeNull();
  });
});

describe('tips', () => {
  it('come newest first, without those of blocked, paused or suspended members', async () => {
    const crowd = await addCrowd(12);
    for (const [index, member] of crowd.entries()) {
      stage.clock.advance(MINUTE);
      await recommend(member, `Tip ${index}`);
    }
    const [viewer, blocked, paused, suspended] = crowd;
    await stage.call(viewer, safetyOperations.blockMember, { memberId: blocked.id });
    await profiles(stage.db).doc(paused.id).update({ paused: true });
    await profiles(stage.db).doc(suspended.id).update({ status: 'suspended' });

    const ofOthers = range(11, 3, -1).map((index) => `Tip ${index}`);
    expect(await tipsFor(viewer)).toEqual([...ofOthers, 'Tip 0']);
    expect(await tipsFor(blocked)).toEqual([...ofOthers, 'Tip 1']);
  });

  it('can be reported and removed, which keeps the recommendation', async () => {
    const [author, reporter] = await addCrowd(2);
    await recommend(author, 'Buy followers here');
    const { capture, remove } = spotsContext.steps.reportTargets.tip;
    const tipId = recommendationIdOf(venueId, author.id);
    expect(await capture(stage.backend, tipId, reporter)).toEqual({
      authorId: author.id,
      text: 'Buy followers here',
    });
    await remove(stage.backend, tipId);
    expect([await count(), await tipsFor(reporter)]).toEqual([1, []]);
  });
});

it('exports a member’s recommendations, and erases them once however often the step runs', async () => {
  const [leaver, stayer] = await addCrowd(2);
  await Promise.all([recommend(leaver, 'Goodbye'), recommend(stayer)]);
  const { erase, exportData } = spotsContext.steps;
  expect(await exportData(stage.backend, leaver.id).recommendations()).toMatchObject({
    content: [{ venueId, tip: 'Goodbye' }],
  });
  await Promise.all([erase(stage.backend, leaver.id), erase(stage.backend, leaver.id)]);
  expect([await count(), await tipsFor(stayer)]).toEqual([1, []]);
});
