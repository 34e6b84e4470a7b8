import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { CountBadge } from '../content/Badge';
import { useHaptics } from '../foundation/environment';
import { Row } from '../foundation/Stack';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { colors, radius, size, space, surfaces, withAlpha } from '../tokens';
import { useBottomEdge, useKeyboardOpen } from './clearance';

/** Android has no cheap live blur, and iOS members can turn transparency off. */
function useOpaqueBar(): boolean {
  const [opaque, setOpaque] = useState(Platform.OS === 'android');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isReduceTransparencyEnabled().then(setOpaque);
    const listener = AccessibilityInfo.addEventListener('reduceTransparencyChanged', setOpaque);
    return () => listener.remove();
  }, []);
  return opaque;
}

interface TabProps {
  options: BottomTabNavigationOptions;
  focused: boolean;
  onPress: () => void;
}

function Tab({ options: { title = '', tabBarIcon, tabBarBadge }, focused, onPress }: TabProps) {
  const { t } = useTranslation('design');
  const color = surfaces.dark.tones[focused ? 'accent' : 'secondary'];
  const badge = Number(tabBarBadge ?? 0);
  return (
    <Tappable
      role="tab"
      aria-selected={focused}
      aria-label={badge > 0 ? t('badge.new', { label: title, badge }) : title}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, focused && styles.focused]}>
        {tabBarIcon?.({ focused, color, size: 21 })}
        <View aria-hidden style={styles.badge}>
          <CountBadge count={badge} />
        </View>
      </View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </Text>
    </Tappable>
  );
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps) {
  const haptics = useHaptics();
  const bottom = useBottomEdge();
  const opaque = useOpaqueBar();
  if (useKeyboardOpen()) return null;

  return (
    <View style={[styles.capsule, { bottom }]}>
      {!opaque && <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />}
      <Row flex role="tablist" align="stretch" style={[styles.tabs, opaque && styles.opaque]}>
        {state.routes.map((route, index) => {
          const focused = index === state.index;
          const open = () => {
            const press = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (focused || press.defaultPrevented) return;
            haptics.play('select');
            navigation.navigate(route.name, route.params);
          };
          return (
            <Tab
              key={route.key}
              options={descriptors[route.key]?.options ?? {}}
              focused={focused}
              onPress={open}
            />
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    height: size.tabBar,
    borderRadius: size.tabBar / 2,
    overflow: 'hidden',
  },
  tabs: { paddingHorizontal: space.xs, backgroundColor: withAlpha(colors.control, 0.88) },
  opaque: { backgroundColor: colors.control },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 46,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  focused: { backgroundColor: withAlpha(colors.accent, 0.18) },
  badge: { position: 'absolute', top: -5, right: -1 },
  label: { fontSize: 11, letterSpacing: -0.1 },
});
