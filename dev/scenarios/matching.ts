import { CITIES, FREE_INVITES_PER_DAY, matchingOperations } from '@bahane/domain';
import { profiles } from '@bahane/functions/src/runtime';
import { FIRST_NAMES } from '../seed/crowd/names';
import { addCrowd } from '../seed/matching';
import type { Stage } from '../seed/stage';
import type { Scenario } from './scenario';

/** The check on onboarding needs Kars to stay empty. */
const SPARE_CITIES = CITIES.filter(({ name }) => name !== 'Kars');

async function emptyCity({ db }: Stage): Promise<string> {
  for (const { id } of SPARE_CITIES) {
    if ((await profiles(db).where('cityId', '==', id).limit(1).get()).empty) return id;
  }
  throw new Error('Every city has members by now. Seed the data again.');
}

/** Two members who have a city to themselves, so that each is the other's top card. */
async function adaAndBora(stage: Stage) {
  const cityId = await emptyCity(stage);
  const a = await stage.addMember({
    cityId,
    displayName: 'Ada',
    methods: ['espresso', 'pourOver'],
    tasteNotes: ['fruity'],
  });
  const b = await stage.addMember({
    cityId,
    displayName: 'Bora',
    methods: ['pourOver'],
    tasteNotes: ['fruity'],
  });
  return { a, b };
}

export const score = {
  check: 2,
  title: 'Score',
  steps:
    'Ada has espresso, pour over and fruity; Bora has pour over and fruity. His card shows 55.',
  async load(stage) {
    const { a } = await adaAndBora(stage);
    return { A: { memberId: a.id } };
  },
} satisfies Scenario;

export const freeInviteLimit = {
  check: 3,
  title: 'Free invite limit',
  steps: 'Ada has sent five invites today. Invite Bora: the Paywall opens, and he gets nothing.',
  async load(stage) {
    const { a, b } = await adaAndBora(stage);
    const names = FIRST_NAMES.slice(0, FREE_INVITES_PER_DAY);
    const invited = await addCrowd(
      stage,
      names.map((displayName) => ({ displayName, cityId: a.cityId })),
    );
    for (const { id } of invited)
      await stage.call(a, matchingOperations.sendInvite, { memberId: id });
    return { A: { memberId: a.id }, B: { memberId: b.id } };
  },
} satisfies Scenario;

export const mutualInvite = {
  check: 4,
  title: 'Mutual invite',
  steps: 'Bora has invited Ada. Invite him as Ada: they match, and both see the chat.',
  async load(stage) {
    const { a, b } = await adaAndBora(stage);
    await stage.call(b, matchingOperations.sendInvite, { memberId: a.id });
    return { A: { memberId: a.id }, B: { memberId: b.id } };
  },
} satisfies Scenario;

export const matchingScenarios: Scenario[] = [score, freeInviteLimit, mutualInvite];
