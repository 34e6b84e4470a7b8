import { istanbulDay, Refusal } from '@bahane/domain';

/** These name blocked members by design. */
const MAY_NAME_ANYONE = ['blockMember', 'unblockMember', 'listQueue'];

/** What members were told, kept apart from the database so that the two can be compared. */
export function openLedger(stage) {
  const faults: string[] = [];
  const outcomes: Record<string, number> = {};
  /** A block enters once it is confirmed, and leaves before it is lifted. */
  const blocks = new Set<{ blockerId: string; blockedId: string }>();
  const cardsShown = new Map<string, Set<string>>();

  /** Only a block that stood before the answer was asked for, and still stands, has to show. */
  function checkBlocks(stoodBefore, viewerId: string, source: string, answer: unknown) {
    const text = JSON.stringify([answer]);
    for (const { blockerId, blockedId } of stoodBefore.filter((block) => blocks.has(block))) {
      const otherId = { [blockerId]: blockedId, [blockedId]: blockerId }[viewerId];
      if (otherId && text.includes(otherId)) faults.push(`${source} showed ${viewerId} ${otherId}`);
    }
  }

  function noteCards(memberId: string, day: string, reply) {
    const isCharged = ['stranger', 'invited'].includes(reply?.relation?.kind);
    const key = `${memberId} ${day}`;
    for (const { id } of isCharged ? [reply.card] : (reply?.cards ?? [])) {
      cardsShown.set(key, (cardsShown.get(key) ?? new Set()).add(id));
    }
  }

  /** Runs one request. It gives `{ reply }` or `{ refusal }`; anything else is a fault. */
  async function witness(memberId: string, name: string, request: () => Promise<unknown>) {
    const [stoodBefore, day] = [[...blocks], istanbulDay(stage.now())];
    const count = (outcome) => (outcomes[outcome] = (outcomes[outcome] ?? 0) + 1);
    try {
      const reply = await request();
      count(`${name} ok`);
      if (!MAY_NAME_ANYONE.includes(name)) checkBlocks(stoodBefore, memberId, name, reply);
      if (day === istanbulDay(stage.now())) noteCards(memberId, day, reply);
      return { reply };
    } catch (error) {
      if (error instanceof Refusal) count(`${name} ${error.code}`);
      else faults.push(`${name} failed: ${error} ${error.cause ?? ''}`);
      return { refusal: error.code ?? 'failed' };
    }
  }

  return {
    faults,
    outcomes,
    blocks,
    cardsShown,
    checkBlocks,
    witness,
    /** Every invite that was ever seen, since a block or an unmatch deletes them. */
    invites: new Map(),
    messages: [],
    everSuspendedIds: new Set(),
    deletedIds: new Set(),
  };
}
