import { z } from 'zod/v3';
import { defineOperations, idSchema, perDay, perHour, returns } from '../kernel';
import type { BlockList } from './block';
import { reportFields, reportSubjectSchema } from './report';

const member = z.object({ memberId: idSchema });

export const safetyOperations = defineOperations({
  blockMember: {
    access: 'member',
    input: member,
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
