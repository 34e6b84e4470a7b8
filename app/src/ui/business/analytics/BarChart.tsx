import { clamp } from 'es-toolkit/math/clamp';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, Row, Stack, Text, typography, useHaptics, useSurface } from '../../design';

const HEIGHT = 136;
const BAR_SHARE = 0.64;
/** A day with nothing keeps a stub, so that it can be seen and chosen. */
const STUB = 2;
const GRID = [1, 0.5, 0];

/** The least round number that holds the values and has a whole half. */
function ceilingOf(values: number[]): number {
  const half = Math.max(1, Math.max(...values) / 2);
  const unit = 10 ** Math.floor(Math.log10(half));
  return 2 * unit * Math.ceil(half / unit);
}

interface BarChartProps {
  label: string;
  values: number[];
  chosen: number;
  onChoose: (index: number) => void;
  nameOf: (index: number) => string;
}

/** A touch or a slide chooses the bar under the finger. */
export function BarChart({ label, values, chosen, onChoose, nameOf }: BarChartProps) {
  const { hairline, outline, tones } = useSurface();
  const haptics = useHaptics();
  const [width, setWidth] = useState(0);
  const last = values.length - 1;
  const step = width / values.length;
  const ceiling = ceilingOf(values);

  function follow({ nativeEvent }: GestureResponderEvent) {
    const touched = clamp(Math.floor(nativeEvent.locationX / step), 0, last);
    if (touched === chosen) return;
    haptics.play('select');
    onChoose(touched);
  }

  const bars = values.map((value, index) => {
    const height = Math.max(STUB, (HEIGHT * value) / ceiling);
    const resting = value > 0 ? colors.accent : outline;
    return (
      <Rect
        key={index}
        x={(index + (1 - BAR_SHARE) / 2) * step}
        y={HEIGHT - height}
        width={BAR_SHARE * step}
        height={height}
        rx={STUB}
        fill={index === chosen ? tones.primary : resting}
      />
    );
  });

  return (
    <Row gap="xs" align="flex-start" style={styles.chart}>
      <Stack flex gap="xs">
        <View
          accessible
          role="img"
          aria-label={label}
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
        >
          <Svg width={width} height={HEIGHT}>
            {GRID.map((share) => {
              const y = 0.5 + share * (HEIGHT - 1);
              return <Line key={share} x2={width} y1={y} y2={y} stroke={hairline} />;
            })}
            <Line
              x1={(chosen + 0.5) * step}
              x2={(chosen + 0.5) * step}
              y2={HEIGHT}
              stroke={outline}
              strokeDasharray="2 4"
            />
            {bars}
          </Svg>
        </View>
        <Row aria-hidden justify="space-between">
          {[0, Math.round(last / 2), last].map((index) => (
            <Text key={index} variant="caption" tone="secondary">
              {nameOf(index)}
            </Text>
          ))}
        </Row>
      </Stack>
      <Stack aria-hidden justify="space-between" style={styles.scale}>
        {GRID.map((share) => (
          <Text key={share} variant="caption" tone="secondary">
            {share * ceiling}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}

const HALF_LINE = typography.caption.lineHeight / 2;

const styles = StyleSheet.create({
  chart: { paddingTop: HALF_LINE },
  plot: { height: HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' },
  scale: { height: HEIGHT + 2 * HALF_LINE, marginTop: -HALF_LINE },
});
