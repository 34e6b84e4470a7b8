import type { Stage } from './stage';

export async function seedBusiness(_stage: Stage): Promise<void> {}
