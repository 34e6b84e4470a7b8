import { createFunctions } from './createFunctions';
import { productionServices, SECRET_NAMES } from './productionServices';

export = createFunctions(() => productionServices(process.env), SECRET_NAMES);
