import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { space } from '../tokens';

/** Inside a bar, how its chosen chip asks to be brought to the middle. */
export const CentreChipContext = createContext<((chip: View) => void) | null>(null);

/** One line of chips that scrolls sideways, from edge to edge of the screen. */
export function ChipBar({ children }: { children: ReactNode }) {
  const bar = useRef<ScrollView>(null);
  const line = useRef<View>(null);
  const [barWidth, setBarWidth] = useState(0);
  const animated = !useReducedMotion();
  const centre = useCallback(
    (chip: View) => {
      if (!line.current || barWidth === 0) return;
      chip.measureLayout(line.current, (left, _top, width) =>
        bar.current?.scrollTo({ x: Math.max(0, left - (barWidth - width) / 2), animated }),
      );
    },
    [barWidth, animated],
  );

  return (
    <ScrollView
      ref={bar}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      style={styles.bar}
    >
      <View ref={line} collapsable={false} style={styles.line}>
        <CentreChipContext value={centre}>{children}</CentreChipContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.md },
});
