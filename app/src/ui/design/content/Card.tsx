import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gradient } from '../foundation/Gradient';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { colors, radius, space, type Space } from '../tokens';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => unknown;
  gap?: Space;
  /** Off for a card whose picture reaches its edge. */
  padded?: boolean;
  /** The warm glow of the one card that leads a screen. */
  glow?: boolean;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function Card({
  children,
  onPress,
  gap,
  padded = true,
  glow,
  style,
  'aria-label': label,
}: CardProps) {
  const { panel } = useSurface();
  const look = [
    styles.card,
    padded && styles.padded,
    { backgroundColor: panel, gap: gap && space[gap] },
    style,
  ];
  const content = (
    <>
      {glow && <Gradient from={colors.accentDeep} to={colors.control} diagonal />}
      {children}
    </>
  );
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: space.md },
});
