import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Icon, TabBar } from '../design';
import { CONTEXTS } from './screens';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const WATCHERS = CONTEXTS.flatMap(({ watchers }) => watchers ?? []);

export function TabsScreen() {
  const { t } = useTranslation();
  // TABS never changes, so these hooks run in the same order on every render.
  const badges = TABS.map(({ useBadge: count }) => count?.() ?? 0);
  return (
    <>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map(({ name, icon, component }, index) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(`tab.${name}`),
              tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
              tabBarBadge: badges[index] === 0 ? undefined : badges[index],
            }}
          />
        ))}
      </Tabs.Navigator>
      {WATCHERS.map((Watcher, index) => (
        <Watcher key={index} />
      ))}
    </>
  );
}
