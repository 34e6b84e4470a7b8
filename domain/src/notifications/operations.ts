import { defineOperations } from '../kernel';

export const notificationsOperations = defineOperations({});
