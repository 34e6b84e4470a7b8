import type { ServerContext } from '../runtime';
import { likeCoffee } from './likeCoffee';
import { listCoffeePeople } from './listCoffeePeople';
import { recordScan } from './recordScan';
import { removeFromShelf } from './removeFromShelf';
import { steps } from './steps';
import { suggestCoffee } from './suggestCoffee';

export { barcodes, brands, coffees, originIndex, origins } from './collections';
export { decideBrand } from './decideBrand';
export { decideCoffee } from './decideCoffee';
export { pendingBrands, pendingCoffees } from './pending';
export { readCoffeeByGtin } from './readCoffee';
export { ensureBrand, idOfNames } from './saveBrand';
export { saveCoffee, type CoffeeContent } from './saveCoffee';

export const catalogueContext: ServerContext = {
  operations: [recordScan, likeCoffee, removeFromShelf, listCoffeePeople, suggestCoffee],
  steps,
};
