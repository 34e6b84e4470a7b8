import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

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
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={diagonal ? 1 : 0} y2={1}>
            <Stop offset={0} stopColor={from ?? to} stopOpacity={from ? 1 : 0} />
            <Stop offset={1} stopColor={to} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
