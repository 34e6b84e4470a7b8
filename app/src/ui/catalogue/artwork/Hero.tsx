import type { OriginSummary } from '@bahane/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { colors, space } from '../../design';
import { Landscape } from './Landscape';

const HEIGHT = 264;

/** A page's opening landscape. Its children stand on the ground, which curves into the page. */
export function Hero({
  id,
  terrain,
  height = HEIGHT,
  children,
}: Pick<OriginSummary, 'id' | 'terrain'> & { height?: number; children?: ReactNode }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { height: height + top }]}>
      <Landscape id={id} terrain={terrain} />
      <View aria-hidden style={styles.ground}>
        <Svg width="100%" height="100%" viewBox="0 0 400 24" preserveAspectRatio="none">
          <Path d="M0 20Q200-18 400 20v4H0z" fill={colors.backdrop} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: space.xxs,
    paddingBottom: space.xs,
  },
  ground: { position: 'absolute', left: 0, right: 0, bottom: -1, height: space.lg },
});
