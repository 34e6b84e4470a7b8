import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Eased at both ends, since a straight fade shows a line where it begins. */
const SCRIM = [0, 0.1, 0.35, 0.65, 0.9, 1].map((stopOpacity, step) => ({
  offset: step / 5,
  stopOpacity,
}));

interface GradientProps {
  /** Left out, the gradient fades in from nothing: a scrim. */
  from?: string;
  to: string;
  diagonal?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent from top to bottom, behind the siblings that follow it. */
export function Gradient({ from, to, diagonal, style }: GradientProps) {
  const id = useId();
  const stops = from ? [{ offset: 0, stopColor: from }, { offset: 1 }] : SCRIM;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={diagonal ? 1 : 0} y2={1}>
            {stops.map((stop) => (
              <Stop key={stop.offset} stopColor={to} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
