import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'Discover' | 'Chats' | 'Events' | 'Spots' | 'Profile';

/** Each screen's parameters. Each context adds its screens to this interface. */
export interface Routes {
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
}

export type RouteParams = { [Name in keyof Routes]: Routes[Name] };

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

/** Where an account stands, which decides the screens that exist for it. */
export type Standing = 'guest' | 'newcomer' | 'member' | 'admin' | 'suspended';

export interface ScreenRoute<Name extends keyof Routes> {
  component: ComponentType<ScreenProps<Name>>;
  /** Its deep link, such as `events/:eventId`. */
  path?: string;
  /** Members unless it says otherwise. An admin is a member too. */
  for?: Standing[];
  options?: NativeStackNavigationOptions;
}

export interface TabRoute {
  component: ComponentType;
  useBadge?: () => number;
}

/** All that one context adds to navigation. */
export interface ContextRoutes {
  tabs?: Partial<Record<TabName, TabRoute>>;
  screens?: { [Name in keyof Routes]?: ScreenRoute<Name> };
  /** Mounted beside the tabs for as long as a member is in, to react to what arrives. */
  watchers?: ComponentType[];
}

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<RouteParams>>();
