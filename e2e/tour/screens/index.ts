import type { Plan } from '../stops';
import { account } from './account';
import { business } from './business';
import { catalogue } from './catalogue';
import { chat } from './chat';
import { events } from './events';
import { matching } from './matching';
import { moderation } from './moderation';
import { spots } from './spots';

const PLANS = [account, matching, catalogue, spots, chat, events, business, moderation];

export const everyScreen: Plan = (words, world) =>
  Object.assign({}, ...PLANS.map((plan) => plan(words, world)));
