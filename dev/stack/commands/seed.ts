import { existsSync } from 'node:fs';
import { profiles } from '@bahane/functions/src/runtime';
import { z } from 'zod/v3';
import { seed } from '../../seed';
import { openStage } from '../../seed/stage';
import { readFlags, runCommand } from '../command';
import { withDevData } from '../devStack';

const FLAGS = z.object({
  tastes: z
    .string()
    .refine(existsSync, 'No such file')
    .optional()
    .describe("a CSV of survey answers to take the members' tastes from"),
  members: z.coerce
    .number()
    .int()
    .min(0)
    .max(50_000)
    .optional()
    .describe('how many members to invent'),
});

runCommand(async () => {
  const options = readFlags(FLAGS);
  await withDevData(async () => {
    const stage = openStage();
    await seed(stage, options);
    const { count } = (await profiles(stage.db).count().get()).data();
    console.log(`The dev data was replaced, and now holds ${count} members.`);
  });
});
