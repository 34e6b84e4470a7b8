import { defineOperations } from '../kernel';

export const businessOperations = defineOperations({});
