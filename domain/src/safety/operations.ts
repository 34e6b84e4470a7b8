import { z } from 'zod/v3';
import { DISPLAY_NAME_LENGTH } from '../account';
import { defineOperations, idSchema, perDay, perHour, returns, typedText } from '../kernel';
import type { BlockList } from './block';
import { reportFields, reportSubjectSchema } from './report';

const member = z.object({ memberId: idSchema });

export const safetyOperations = defineOperations({
  blockMember: {
    access: 'member',
    // The list shows the name that the caller knew. The stored one may no longer be theirs to see.
    input: member.extend({ knownAs: typedText({ max: DISPLAY_NAME_LENGTH.max }).default('') }),
    output: returns<BlockList>(),
    refusals: ['too-many-blocks'],
    rate: perHour(60),
  },
  unblockMember: {
    access: 'member',
    input: member,
    output: returns<BlockList>(),
    rate: perHour(60),
  },
  report: {
    access: 'member',
    input: reportSubjectSchema.and(reportFields),
    output: returns(),
    rate: perDay(30),
  },
});
