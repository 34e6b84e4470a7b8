import { StyleSheet, View } from 'react-native';
import { Gradient } from '../foundation/Gradient';
import { colors } from '../tokens';
import { useBottomClearance, useInsideTabs } from './clearance';

/** Fades what scrolls under the tab bar, so that no line of text shows around the capsule. */
export function TabBarShade() {
  const height = useBottomClearance();
  if (!useInsideTabs()) return null;
  return (
    <View style={[styles.shade, { height }]}>
      <Gradient to={colors.backdrop} />
    </View>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
