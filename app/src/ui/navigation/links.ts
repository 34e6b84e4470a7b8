import { LINK_PREFIX } from '@bahane/domain';
import type { LinkingOptions } from '@react-navigation/native';
import type { RouteParams, Standing } from '../runtime';
import { screensFor } from './screens';
import { TABS } from './tabs';

/** Deep links. The tabs lie under a linked screen, so that Back has somewhere to go. */
export function linksFor(standing: Standing): LinkingOptions<RouteParams> {
  const tabs = TABS.map(({ name }) => [name, name.toLowerCase()] as const);
  const screens = screensFor(standing).flatMap(({ name, path }) =>
    path ? [[name, path] as const] : [],
  );
  return {
    prefixes: [LINK_PREFIX],
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...Object.fromEntries(screens) },
    },
  };
}
