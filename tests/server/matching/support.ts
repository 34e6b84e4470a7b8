import { matchingOperations as operations } from '@bahane/domain';
import { useStage } from '../../support/stage';

export const idsOf = (items) => items.map(({ id }) => id);
export const alike = (count, spec = {}) => Array.from({ length: count }, () => spec);

/** A stage, and what members do on it. */
export function useMatching() {
  const stage = useStage();
  const all = async (path) => (await stage.db.collection(path).get()).docs.map((doc) => doc.data());
  const deal = (member, input = {}) => stage.call(member, operations.dealCards, input);
  const skip = (member, cards) =>
    stage.call(member, operations.saveSkips, { skipped: idsOf(cards) });
  const invite = (from, to, message?) =>
    stage.call(from, operations.sendInvite, { memberId: to.id, message });
  return {
    stage,
    all,
    deal,
    skip,
    invite,
    deckOf: async (member, input?) => idsOf((await deal(member, input)).cards),
    open: (member, { id }) => stage.call(member, operations.openCard, { memberId: id }),
    accept: (member, { id }) => stage.call(member, operations.acceptInvite, { inviteId: id }),
    decline: (member, { id }) => stage.call(member, operations.declineInvite, { inviteId: id }),
    usageOf: async ({ id }) => (await stage.db.doc(`usage/${id}`).get()).data(),
    adaAndBora: (ada = {}, bora = {}) =>
      Promise.all([
        stage.addMember({ displayName: 'Ada', ...ada }),
        stage.addMember({ displayName: 'Bora', ...bora }),
      ]),
    async pendingInvite(from, to, message?) {
      await invite(from, to, message);
      return (await all('invites')).find(
        ({ fromId, toId, status }) => fromId === from.id && toId === to.id && status === 'pending',
      );
    },
    /** Skips every card until the deck ends. */
    async swipeThrough(member, filters = {}) {
      const cards = [];
      for (;;) {
        const page = await deal(member, { filters });
        cards.push(...page.cards);
        await skip(member, page.cards);
        if (page.end) return { cards, end: page.end };
      }
    },
  };
}
