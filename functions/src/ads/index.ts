import type { ServerContext } from '../runtime';
import { listAds } from './listAds';

export const adsContext: ServerContext = { operations: [listAds] };
