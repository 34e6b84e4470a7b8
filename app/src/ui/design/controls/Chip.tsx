import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../foundation/environment';
import { Icon, type IconName } from '../foundation/Icon';
import { Row } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { useRevealed } from '../layout/reveal';
import { colors, radius, size, space, surfaces, withAlpha } from '../tokens';
import { CentreChipContext } from './ChipBar';

export interface ChipProps {
  label: string;
  icon?: IconName;
  /** A taste note's colour. */
  color?: string;
  selected?: boolean;
  /** Without it the chip only states a fact. */
  onPress?: () => unknown;
  role?: 'button' | 'checkbox' | 'radio';
  /** Shows a padlock; the press is still reported, so that it can open the paywall. */
  locked?: boolean;
  disabled?: boolean;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
}

function Pill({ label, icon, color, selected, locked, iconOnly, onPress }: ChipProps) {
  const surface = useSurface();
  const { tones } = surface;
  const onDark = surface !== surfaces.cream;
  const resting =
    color && onDark
      ? { fill: withAlpha(color, 0.16), ink: color }
      : { fill: onDark ? surface.control : surface.panel, ink: tones.primary };
  const chosen = { fill: color ?? tones.primary, ink: color ? colors.ink : tones.inverse };
  const { fill, ink } = selected ? chosen : resting;
  const restingGlyph = locked ? 'lock' : icon;
  const glyph = selected ? 'check' : restingGlyph;

  return (
    <Row style={[styles.pill, onPress && styles.roomy, { backgroundColor: fill }]}>
      {glyph && <Icon name={glyph} size={16} color={ink} />}
      {!iconOnly && (
        <Text color={ink} style={styles.label}>
          {label}
        </Text>
      )}
    </Row>
  );
}

export function Chip(chip: ChipProps) {
  const { t } = useTranslation('design');
  const haptics = useHaptics();
  const { label, selected, onPress, locked, disabled } = chip;
  const view = useRevealed(chip.role === 'radio' && Boolean(selected), CentreChipContext);
  if (!onPress) return <Pill {...chip} />;

  const role = chip.role ?? (selected === undefined ? 'button' : 'checkbox');
  return (
    <Tappable
      ref={view}
      role={role}
      aria-label={locked ? t('locked', { label }) : label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        haptics.play('select');
        onPress();
      }}
      style={styles.target}
    >
      <Pill {...chip} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xxs,
  },
  pill: {
    justifyContent: 'center',
    minHeight: 30,
    maxWidth: '100%',
    columnGap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  roomy: { minHeight: 36, paddingHorizontal: space.sm },
  label: { flexShrink: 1, fontWeight: '500' },
});
