import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { forgetReplies } from '../../core/runtime';
import { colors, CrashScreen, DesignProvider } from '../design';
import { SlotsContext, useAppDispatch, useIsOnline, usePorts, type Standing } from '../runtime';
import { linksFor } from './links';
import { OpeningScreen } from './OpeningScreen';
import { screensFor } from './screens';
import { SLOTS } from './slots';
import { SplashEnd } from './splash';
import { stackSiblings } from './stackSiblings';
import { TabsScreen } from './TabsScreen';
import { useProfileLanguage, useServerClock, useStanding } from './useStanding';

const Stack = createNativeStackNavigator();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.backdrop } };

const isInside = (standing: string): standing is 'member' | 'admin' =>
  standing === 'member' || standing === 'admin';

export function Root() {
  const { haptics, crashes } = usePorts();
  const dispatch = useAppDispatch();
  const standing = useStanding();
  const isOnline = useIsOnline();
  useProfileLanguage();
  useServerClock();

  // A new container reads the link that opened the app, so that link outlives sign-in.
  return (
    <NavigationContainer
      key={isInside(standing) ? 'inside' : standing}
      linking={isInside(standing) ? linksFor(standing) : undefined}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <StatusBar style="light" />
      <DesignProvider haptics={haptics} offline={!isOnline}>
        <SplashEnd />
        <ErrorBoundary
          onError={(error) => crashes.report(error)}
          onReset={() => dispatch(forgetReplies)}
          FallbackComponent={CrashScreen}
        >
          <SlotsContext value={SLOTS}>
            {standing === 'unknown' ? <OpeningScreen /> : <Screens standing={standing} />}
          </SlotsContext>
        </ErrorBoundary>
      </DesignProvider>
    </NavigationContainer>
  );
}

function Screens({ standing }: { standing: Standing }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} UNSTABLE_router={stackSiblings}>
      {isInside(standing) && <Stack.Screen name="Tabs" component={TabsScreen} />}
      {screensFor(standing).map(({ name, component, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
