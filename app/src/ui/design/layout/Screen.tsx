import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useOffline } from '../foundation/environment';
import { Stack } from '../foundation/Stack';
import { colors, space } from '../tokens';
import { useBottomClearance, useTopEdge } from './clearance';
import { Header, type HeaderProps } from './Header';
import { HeroHeader } from './HeroHeader';
import { OfflineBanner } from './OfflineBanner';
import { RevealContext, useRevealing } from './reveal';
import { UnderTabBar } from './UnderTabBar';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Off for a list, a map or a camera, which then fills the screen and sets its own margins. */
  scroll?: boolean;
  /** Stays under the header, from edge to edge: a ChipBar. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  /** A picture that reaches under the status bar and the header, and scrolls away. */
  hero?: ReactNode;
  onRefresh?: () => unknown;
}

export function Screen({
  children,
  scroll = true,
  toolbar,
  footer,
  hero,
  onRefresh,
  ...header
}: ScreenProps) {
  const top = useTopEdge();
  const clearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const underStatusBar = !useOffline() && Boolean(hero);
  const scrolled = useSharedValue(0);
  const { scrollView, reveal } = useRevealing(scrolled);
  const onScroll = useAnimatedScrollHandler((event) => scrolled.set(event.contentOffset.y));
  const heroHeight = useSharedValue(Infinity);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !underStatusBar && { paddingTop: top }]}
    >
      <OfflineBanner />
      <Stack flex>
        {hero ? (
          <HeroHeader
            {...header}
            scrolled={scrolled}
            heroHeight={heroHeight}
            paddingTop={underStatusBar ? top : 0}
          />
        ) : (
          <Header {...header} />
        )}
        {toolbar}
        {scroll ? (
          <Animated.ScrollView
            ref={scrollView}
            onScroll={onScroll}
            scrollEventThrottle={16}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            contentContainerStyle={styles.grow}
          >
            <View onLayout={({ nativeEvent }) => heroHeight.set(nativeEvent.layout.height)}>
              {hero}
            </View>
            <View style={[styles.content, { paddingBottom: footer ? space.md : clearance }]}>
              <RevealContext value={reveal}>{children}</RevealContext>
            </View>
          </Animated.ScrollView>
        ) : (
          <Stack flex>{children}</Stack>
        )}
        {scroll && <UnderTabBar scroller={scrollView} />}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View>
        ) : null}
      </Stack>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  grow: { flexGrow: 1 },
  content: { flexGrow: 1, gap: space.lg, paddingHorizontal: space.md, paddingTop: space.xs },
  footer: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.sm },
});
