import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { Row } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { colors, radius, space, withAlpha, type Tone } from '../tokens';

const LARGEST_COUNT = 99;

/** A Badge's look for something that a moderator decides. */
export const REVIEW_LOOKS = {
  pending: { tone: 'accent', icon: 'clock' },
  approved: { tone: 'success', icon: 'check' },
  rejected: { tone: 'danger', icon: 'x' },
} as const;

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** Gold marks what is paid for, and is the only solid one. */
  tone?: Exclude<Tone, 'inverse'>;
}

export function Badge({ label, icon, tone = 'secondary' }: BadgeProps) {
  const { tones } = useSurface();
  const ink = tone === 'gold' ? colors.ink : tones[tone];
  const fill = tone === 'gold' ? colors.gold : withAlpha(ink, 0.14);
  // The outer row keeps the pill as narrow as its words inside a column.
  return (
    <Row>
      <Row gap="xxs" style={[styles.badge, { backgroundColor: fill }]}>
        {icon && <Icon name={icon} size={13} color={ink} />}
        <Text variant="caption" color={ink} style={styles.words}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** How many things wait. Draws nothing at zero. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;
  return (
    <View style={styles.count}>
      <Text
        variant="caption"
        color={colors.backdrop}
        maxFontSizeMultiplier={1.3}
        style={styles.digits}
      >
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  words: { flexShrink: 1, fontWeight: '600' },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  digits: { fontWeight: '700' },
});
