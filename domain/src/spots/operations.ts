import { defineOperations } from '../kernel';

export const spotsOperations = defineOperations({});
