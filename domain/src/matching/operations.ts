import { z } from 'zod/v3';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import type { MemberCard } from './card';
import { MAX_SWIPES_PER_CALL, type Deal } from './deck';
import { deckFiltersSchema } from './filters';
import { inviteMessageSchema } from './invite';
import type { Relation } from './pair';

const MAX_CURSOR_LENGTH = 5000;

const memberIds = z.array(idSchema).max(MAX_SWIPES_PER_CALL).default([]);

export const matchingOperations = defineOperations({
  /** The best cards that the member has neither swiped nor in hand. */
  dealCards: {
    access: 'member',
    input: z.object({
      filters: deckFiltersSchema.default({}),
      holding: memberIds,
      /** Swiped on the phone, which the server may not know yet. */
      swiped: memberIds,
      cursor: z.array(idSchema).max(MAX_CURSOR_LENGTH).default([]),
    }),
    output: returns<Deal>(),
    refusals: ['premium-filters'],
    rate: perHour(600),
  },
  saveSkips: {
    access: 'member',
    input: z.object({ skipped: memberIds, undone: memberIds }),
    output: returns(),
  },
  openCard: {
    access: 'member',
    input: z.object({ memberId: idSchema }),
    output: returns<{ card: MemberCard; relation: Relation; wasCharged: boolean }>(),
    refusals: ['member-unavailable', 'profile-limit'],
  },
  /** Inviting someone whose invite is waiting accepts it, and returns the Match. */
  sendInvite: {
    access: 'member',
    input: z.object({
      memberId: idSchema,
      message: inviteMessageSchema.nullish().transform((text) => (text?.length ? text : null)),
    }),
    // A note that may have been read is never rewritten, so a retry with another one says so.
    output: returns<{ matchId: string | null; keptFirstNote?: true }>(),
    refusals: ['member-unavailable', 'invite-limit', 'profile-paused'],
    // Each ties its sender for up to 37 days, and all their ties must fit in one document.
    rate: perDay(500),
  },
  acceptInvite: {
    access: 'member',
    input: z.object({ inviteId: idSchema }),
    output: returns<{ matchId: string }>(),
    refusals: ['invite-closed'],
  },
  declineInvite: {
    access: 'member',
    input: z.object({ inviteId: idSchema }),
    output: returns(),
  },
  unmatch: {
    access: 'member',
    input: z.object({ matchId: idSchema }),
    output: returns(),
  },
  /** Asks for one push when the next member joins the caller's city. */
  setNewcomerNotice: {
    access: 'member',
    input: z.object({ wanted: z.boolean() }),
    output: returns(),
    rate: perHour(60),
  },
});
