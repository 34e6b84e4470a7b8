import { AdBanner } from '../ads/AdBanner';
import { PageOwnership } from '../business/PageOwnership';
import type { Slots } from '../runtime';

export const SLOTS: Slots = { AdBanner, PageOwnership };
