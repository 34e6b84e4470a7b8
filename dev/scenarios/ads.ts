import { addEvent } from '../seed/events';
import { addVenue } from '../seed/spots';
import type { Scenario } from './scenario';

export const ads = {
  check: 11,
  title: 'Ads',
  steps:
    'Switch Spots to the list on both phones. Only the Free member’s has a banner marked “Ad”.',
  async load(stage) {
    const free = await stage.addMember({ displayName: 'Ece' });
    const premium = await stage.addMember({ displayName: 'Can', tier: 'premium' });
    const host = await stage.addMember({ displayName: 'Selin', tier: 'business' });
    await addVenue(stage, { name: 'Rıhtım Filtre' });
    await addEvent(stage, host, { title: 'Latte art for beginners', type: 'workshop' });
    return {
      Premium: { memberId: premium.id, path: '/spots' },
      Free: { memberId: free.id, path: '/spots' },
    };
  },
} satisfies Scenario;

export const adsScenarios: Scenario[] = [ads];
