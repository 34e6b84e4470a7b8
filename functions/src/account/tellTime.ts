import { accountOperations } from '@bahane/domain';
import { operation } from '../runtime';

export const tellTime = operation(accountOperations.tellTime, ({ clock }) =>
  Promise.resolve(clock.now()),
);
