import type { ServerContext } from '../runtime';
import { claimHolding } from './claimHolding';
import { editBrand } from './editBrand';
import { editVenue } from './editVenue';
import { getAnalytics } from './getAnalytics';
import { getGuestList } from './getGuestList';
import { recordView } from './recordView';
import { releaseHolding } from './releaseHolding';
import { removeBrandCoffee } from './removeBrandCoffee';
import { saveBrandCoffee } from './saveBrandCoffee';
import { steps } from './steps';

export { claimOf, visitorOf } from './collections';
export { decideClaim } from './decideClaim';
export { describeClaims, pendingClaims } from './pendingClaims';
export { visitorAfterView } from './recordView';

export const businessContext: ServerContext = {
  operations: [
    claimHolding,
    releaseHolding,
    editVenue,
    editBrand,
    saveBrandCoffee,
    removeBrandCoffee,
    getGuestList,
    recordView,
    getAnalytics,
  ],
  steps,
};
