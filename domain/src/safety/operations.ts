import { defineOperations } from '../kernel';

export const safetyOperations = defineOperations({});
