import type { IconName } from '../design';
import type { TabName } from '../runtime';
import { CONTEXTS } from './screens';

const TAB_ORDER: [TabName, IconName][] = [
  ['Discover', 'cup'],
  ['Chats', 'message-square'],
  ['Events', 'calendar'],
  ['Spots', 'map-pin'],
  ['Profile', 'user'],
];

export const TABS = TAB_ORDER.flatMap(([name, icon]) =>
  CONTEXTS.flatMap(({ tabs }) => tabs?.[name] ?? []).map((route) => ({ name, icon, ...route })),
);
