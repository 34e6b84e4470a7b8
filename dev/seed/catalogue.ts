import type { SeedOptions } from './options';
import type { Stage } from './stage';

export async function seedCatalogue(_stage: Stage, _options: SeedOptions): Promise<void> {}
