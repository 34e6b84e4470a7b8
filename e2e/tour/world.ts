import { cityById, DAY, HOUR, startOfIstanbulDay } from '@bahane/domain';
import type { Stage } from '../../dev/seed/stage';
import { devClock } from '../../dev/stack/devClock';
import { addIstanbul } from './istanbul';
import { addLongNames } from './longNames';

const homeIn = (cityId: string) => ({ cityId, position: cityById(cityId).centre });

/** The only members on the day of launch, each alone in their city. */
export const FIRST_MEMBERS = {
  kars: homeIn('36'),
  founder: { ...homeIn('08'), tier: 'business', role: 'admin' },
} as const;

const WORLDS = {
  lively: async (stage: Stage) => ({
    ...(await addIstanbul(stage)),
    ...(await addLongNames(stage)),
  }),
  async bare(stage: Stage) {
    await stage.wipe();
    for (const [id, spec] of Object.entries(FIRST_MEMBERS)) await stage.addMember({ id, ...spec });
    return {};
  },
};

/** The ids that the stops link to. */
export type World = Awaited<ReturnType<typeof WORLDS.lively>>;

/** Builds a visitor's world, unless the database holds it already. */
export async function worldOf(stage: Stage, visitor: string): Promise<Partial<World>> {
  const name = visitor in FIRST_MEMBERS ? 'bare' : 'lively';
  // Kept in the database, since Playwright starts a new process after a failure.
  const note = stage.db.doc(`tour/${name}`);
  const built = (await note.get()).data();
  if (built) return built;
  // An afternoon, so that the cafes are open.
  devClock.setTo(startOfIstanbulDay(Date.now()) + DAY + 15 * HOUR);
  const world = await WORLDS[name](stage);
  await note.set(world);
  return world;
}
