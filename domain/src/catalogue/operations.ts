import { defineOperations } from '../kernel';

export const catalogueOperations = defineOperations({});
