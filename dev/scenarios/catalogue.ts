import { addCatalogue } from '../seed/catalogue';
import { GUJI } from '../seed/sampleCoffees';
import type { Stage } from '../seed/stage';
import type { Permission } from '../standIns/switches';
import type { Scenario } from './scenario';

async function atTheScanner(stage: Stage, camera: Permission) {
  await addCatalogue(stage);
  const { id } = await stage.addMember({ tasteNotes: ['fruity', 'floral'] });
  const permissions = { camera, location: 'granted', notifications: 'granted' } as const;
  return { member: { memberId: id, path: '/scan', switches: { permissions } } };
}

export const scanHit = {
  check: 8,
  title: 'Scan hit',
  steps:
    'Show the camera a sample barcode from this console. A known one opens its coffee; an unknown one offers "Suggest this coffee".',
  load: (stage: Stage) => atTheScanner(stage, 'granted'),
} satisfies Scenario;

export const cameraDenied = {
  check: 9,
  title: 'Camera denied',
  steps: `The scanner offers a field for the digits. Type ${GUJI.barcode}.`,
  load: (stage: Stage) => atTheScanner(stage, 'denied'),
} satisfies Scenario;

export const catalogueScenarios: Scenario[] = [scanHit, cameraDenied];
