import { wheneverMemberArrives } from '../account';
import type { CoreContext } from '../runtime';
import { keptScansSlice } from './keptScans';
import { resolveKeptScans } from './scanning';
import { seenCoffeesSlice } from './seenCoffees';

export { CATALOGUE_TAG, catalogueApi, type CoffeeList } from './endpoints';
export { scanDropped, type KeptScan } from './keptScans';
export type * from './ports';
export {
  keptScansResolved,
  resolveKeptScans,
  scanBarcode,
  selectKeptScansWithCoffee,
  type ScanResult,
} from './scanning';
export { selectSeenCoffee, selectSeenMatching } from './seenCoffees';
export { ownSuggestions, shelfApi, type ShelfEntry, type ShelfView } from './shelf';

export const catalogueCore: CoreContext = {
  savedSlices: [seenCoffeesSlice, keptScansSlice],
  start(dispatch) {
    dispatch(wheneverMemberArrives(resolveKeptScans({ unknownToo: false })));
    return [];
  },
};
