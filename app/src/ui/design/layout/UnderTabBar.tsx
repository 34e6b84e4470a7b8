import { useScrollToTop } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../foundation/Gradient';
import { colors } from '../tokens';
import { useBottomClearance, useInsideTabs } from './clearance';

interface UnderTabBarProps {
  scroller: Parameters<typeof useScrollToTop>[0];
}

/** In a tab, what scrolls fades out under the bar, and a tap on that tab takes it to its top. */
export const UnderTabBar = (props: UnderTabBarProps) => useInsideTabs() && <Shade {...props} />;

// A component of its own, since `useScrollToTop` throws outside a navigator.
function Shade({ scroller }: UnderTabBarProps) {
  useScrollToTop(scroller);
  return (
    <View style={[styles.shade, { height: useBottomClearance() }]}>
      <Gradient to={colors.backdrop} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
