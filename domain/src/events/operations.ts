import { defineOperations } from '../kernel';

export const eventsOperations = defineOperations({});
