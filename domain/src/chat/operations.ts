import { defineOperations } from '../kernel';

export const chatOperations = defineOperations({});
