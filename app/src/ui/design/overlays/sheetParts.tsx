import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { radius, space, surfaces } from '../tokens';

// The library's own parts announce themselves in English, as sliders. Ours are silent:
// a screen reader meets only the dialog and its Close button.
export const unannounced = { accessible: false, accessibilityRole: null, accessibilityLabel: null };

export function SheetBackdrop(backdrop: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdrop}
      {...unannounced}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[styles.background, style]} />;
}

export function SheetHandle() {
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    pointerEvents: 'none',
  },
  grip: { alignItems: 'center', paddingTop: space.xs, paddingBottom: space.xxs },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: surfaces.dark.outline,
  },
});
