import { seedBusiness } from './business';
import { seedCatalogue } from './catalogue';
import { seedChat } from './chat';
import { seedEvents } from './events';
import { seedMatching } from './matching';
import { seedModeration } from './moderation';
import { seedSpots } from './spots';
import type { SeedOptions } from './options';
import { PERSONAS } from './personas';
import type { Stage } from './stage';

const PARTS: ((stage: Stage, options: SeedOptions) => Promise<unknown>)[] = [
  seedMatching,
  seedCatalogue,
  seedSpots,
  seedChat,
  seedEvents,
  seedBusiness,
  seedModeration,
];

/** Replaces whatever the emulators hold with a lively İstanbul. */
export async function seed(stage: Stage, options: SeedOptions = {}): Promise<void> {
  await stage.wipe();
  for (const persona of Object.values(PERSONAS)) await stage.addMember(persona);
  for (const part of PARTS) await part(stage, options);
}
