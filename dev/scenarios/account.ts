import { cityById } from '@bahane/domain';
import type { Scenario } from './scenario';

const KARS = '36';

export const onboarding = {
  check: 1,
  title: 'Onboarding',
  steps: 'Sign in with any address and choose pour over and AeroPress. Nobody else is in Kars.',
  load: () =>
    Promise.resolve({
      newcomer: { memberId: null, switches: { position: cityById(KARS).centre } },
    }),
} satisfies Scenario;

export const accountScenarios: Scenario[] = [onboarding];
