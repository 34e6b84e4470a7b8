import type { ServerContext } from '../runtime';
import { likeCoffee } from './likeCoffee';
import { listCoffeePeople } from './listCoffeePeople';
import { recordScan } from './recordScan';
import { removeFromShelf } from './removeFromShelf';
import { steps } from './steps';
import { suggestCoffee } from './suggestCoffee';

export { barcodes, brands, coffees, originIndex, origins } from './collections';
export { decideBrand, rebrandAllCoffees } from './decideBrand';
export { decideCoffee } from './decideCoffee';
export { describeCoffee } from './describeCoffee';
export { pendingBrands, pendingCoffees } from './pending';
export { readCoffeeByGtin } from './readCoffee';
export { ensureBrand, idOfNames, saveBrand } from './saveBrand';
export { saveCoffee, type CoffeeContent } from './saveCoffee';

export const catalogueContext: ServerContext = {
  operations: [recordScan, likeCoffee, removeFromShelf, listCoffeePeople, suggestCoffee],
  steps,
};
