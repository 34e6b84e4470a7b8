import { StyleSheet, View } from 'react-native';
import { radius, withAlpha } from '../tokens';

/** A bar that is filled to a share from 0 to 1. The words beside it say the same. */
export function Meter({ share, color, width }: { share: number; color: string; width?: number }) {
  return (
    <View aria-hidden style={[styles.bar, { width, backgroundColor: withAlpha(color, 0.2) }]}>
      <View style={[styles.bar, { width: `${100 * share}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });
