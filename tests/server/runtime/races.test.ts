import {
  accountOperations,
  chatOperations,
  ERASURE_DELAY,
  eventsOperations,
  moderationOperations,
  safetyOperations,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { Change } from '@bahane/functions/src/runtime/change';
import { safetyContext } from '@bahane/functions/src/safety';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { addEvent, eventFieldsOf, inventEvent, saveEvents } from '../../../dev/seed/events';
import { addMatch } from '../../../dev/seed/matching';
import { outcomeOf } from '../../support/stage';
import { useMatching } from '../matching/support';
import { communityOn, inventPhoto } from '../moderation/community';
import { placesHolding } from '../moderation/traces';

const { stage, all, adaAndBora, invite, pendingInvite, accept } = useMatching();
const { addAdmin, queue, report, resolve, suggestCoffee } = communityOn(stage);

const suspend = ({ id }) => changeProfile(stage.backend, id, () => ({ status: 'suspended' }));
const leave = (member) => stage.call(member, moderationOperations.deleteAccount, {});
const rename = (member, displayName) =>
  stage.call(member, accountOperations.editProfile, { displayName });
const block = (member, { id }) =>
  stage.call(member, safetyOperations.blockMember, { memberId: id });

const { commit } = Change.prototype;

/** Runs `work` between the reads and the commit of the next change, or of a later one. */
function meanwhile(work, { changesBefore = 0 } = {}) {
  const spy = vi.spyOn(Change.prototype, 'commit');
  for (let change = 0; change < changesBefore; change++) spy.mockImplementationOnce(commit);
  spy.mockImplementationOnce(async function () {
    await work();
    return commit.call(this);
  });
}

test('an invite does not land once its sender or its recipient is suspended', async () => {
  const [[ada, bora], can] = await Promise.all([adaAndBora(), stage.addMember()]);
  meanwhile(() => suspend(bora));
  expect(await outcomeOf(invite(ada, bora))).toBe('member-unavailable');
  meanwhile(() => suspend(ada));
  expect(await outcomeOf(invite(ada, can))).toBe('suspended');
  expect(await all('invites')).toEqual([]);
});

test('an invite and a match show a name that changed while they were being made', async () => {
  const [ada, bora] = await adaAndBora();
  meanwhile(() => rename(ada, 'Ada Su'));
  const sent = await pendingInvite(ada, bora);
  expect(sent.from.displayName).toBe('Ada Su');
  meanwhile(() => rename(bora, 'Bora Can'));
  await accept(bora, sent);
  expect((await all('matches'))[0].members[bora.id].displayName).toBe('Bora Can');
});

test('of two quick renames, the later one reaches the chat', async () => {
  const [ada, bora] = await adaAndBora();
  await addMatch(stage, ada, bora);
  meanwhile(() => rename(ada, 'Later'), { changesBefore: 1 });
  await rename(ada, 'Earlier');
  expect((await all('matches'))[0].members[ada.id].displayName).toBe('Later');
});

test('a first message that races a block leaves no preview behind', async () => {
  const [ada, bora] = await adaAndBora({ tier: 'premium' });
  const [match, photo] = await Promise.all([addMatch(stage, ada, bora), inventPhoto()]);
  meanwhile(() => block(bora, ada));
  await stage.call(ada, chatOperations.sendPhoto, { matchId: match.id, id: 'first', photo });
  expect(await all(`inboxes/${bora.id}/chats`)).toEqual([]);
});

test.each(['createEvent', 'hostCoffeeNow', 'joinEvent'])(
  '%s gives no seat to a member who has just been suspended',
  async (name) => {
    const [ada, bora] = await adaAndBora();
    const { id: eventId } = await addEvent(stage, bora);
    const fields = { ...eventFieldsOf(stage, { capacity: 4 }), startsInMinutes: 0, matchIds: [] };
    meanwhile(() => suspend(ada));
    const call = stage.call(ada, eventsOperations[name], { ...fields, eventId, clientId: 'one' });
    expect(await outcomeOf(call)).toBe('suspended');
    expect(await all('attendances')).toMatchObject([{ userId: bora.id }]);
  },
);

test('a suspension cancels any number of events, and one published as it lands', async () => {
  const ada = await stage.addMember();
  await saveEvents(
    stage,
    range(60).map(() => inventEvent(stage, { hostId: ada.id })),
  );
  meanwhile(() => addEvent(stage, ada));
  await suspend(ada);
  expect((await all('events')).map(({ status }) => status)).toEqual(Array(61).fill('cancelled'));
});

test('a suggestion made while its coffee is being decided gets the verdict too', async () => {
  const [[ada, bora], admin] = await Promise.all([adaAndBora(), addAdmin()]);
  const { id } = await suggestCoffee(ada);
  meanwhile(() => suggestCoffee(bora));
  await stage.call(admin, moderationOperations.reviewCoffee, {
    id,
    verdict: { status: 'approved' },
  });
  expect(await all('suggestions')).toMatchObject([{ status: 'approved' }, { status: 'approved' }]);
});

test('two members on either side of a block who are erased together leave nothing', async () => {
  const [ada, bora] = await adaAndBora();
  await block(bora, ada);
  await leave(bora);
  stage.clock.advance(ERASURE_DELAY);
  meanwhile(stage.runJobs);
  await safetyContext.steps.erase(stage.backend, ada.id);
  expect(await placesHolding(stage, [bora.id])).toEqual([]);
});

test('a report that is dismissed during its subject’s erasure does not log them again', async () => {
  const [[ada, bora], admin] = await Promise.all([adaAndBora(), addAdmin()]);
  await report(ada, 'member', bora.id);
  await leave(bora);
  await resolve(admin, (await queue(admin, 'report'))[0], 'dismiss');
  expect(await all('auditLog')).toMatchObject([{ action: 'dismiss', subjectId: null, label: '' }]);
});
