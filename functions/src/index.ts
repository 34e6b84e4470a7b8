import { createFunctions } from './createFunctions';
import { productionServices } from './productionServices';
import { SECRET_NAMES } from './settings';

export = createFunctions(() => productionServices(process.env), SECRET_NAMES);
