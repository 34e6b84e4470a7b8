import { defineOperations } from '../kernel';

export const moderationOperations = defineOperations({});
