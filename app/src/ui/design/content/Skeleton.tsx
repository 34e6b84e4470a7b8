import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Row, Stack } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { colors, radius, space } from '../tokens';
import { Card } from './Card';

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  round?: keyof typeof radius;
}

/** One shape of a Skeleton. */
export function Bone({ width = '100%', height = 14, round = 'pill' }: BoneProps) {
  const { hairline } = useSurface();
  return <View style={{ width, height, borderRadius: radius[round], backgroundColor: hairline }} />;
}

/** Pulses the outline of what is loading, and says so once to a screen reader. */
export function Skeleton({ children, flex }: { children: ReactNode; flex?: boolean }) {
  const { t } = useTranslation('design');
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{ gap: space.sm }, flex && { flex: 1 }, pulse]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rows = 5 }: { rows?: number }) {
  return (
    <Skeleton>
      {range(rows).map((row) => (
        <Card key={row}>
          <Row gap="sm">
            <Bone width={48} height={48} />
            <Stack flex gap="xs">
              <Bone width="55%" />
              <Bone width="80%" height={10} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Bone height={180} round="lg" />
      <Bone width="65%" height={24} />
      <Bone width="40%" />
      <Bone height={88} round="lg" />
    </Skeleton>
  );
}

export function Spinner() {
  const { t } = useTranslation('design');
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      style={{ padding: space.md }}
    />
  );
}
