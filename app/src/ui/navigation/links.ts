import { idSchema, LINK_PREFIX } from '@bahane/domain';
import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import type { RouteParams, Standing } from '../runtime';
import { screensFor } from './screens';
import { TABS } from './tabs';

/** Each parameter of a link is an id or a plain word. A mangled link opens just the app. */
const readLink: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const values = Object.values((state && findFocusedRoute(state)?.params) ?? {});
  return values.every((value) => idSchema.safeParse(value).success) ? state : undefined;
};

/** Deep links. The tabs lie under a linked screen, so that Back has somewhere to go. */
export function linksFor(standing: Standing): LinkingOptions<RouteParams> {
  const tabs = TABS.map(({ name }) => [name, name.toLowerCase()] as const);
  const screens = screensFor(standing).flatMap(({ name, path }) =>
    path ? [[name, path] as const] : [],
  );
  return {
    prefixes: [LINK_PREFIX],
    getStateFromPath: readLink,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: Object.fromEntries(tabs) }, ...Object.fromEntries(screens) },
    },
  };
}
