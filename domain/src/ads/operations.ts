import { defineOperations } from '../kernel';

export const adsOperations = defineOperations({});
