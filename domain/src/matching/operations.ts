import { defineOperations } from '../kernel';

export const matchingOperations = defineOperations({});
