import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { colors, radius, size, space } from '../tokens';

/** Something a member can do, as buttons, menus and empty states take it. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: 'filled' | 'tonal' | 'text' | 'danger';
  /** For a button inside a row or a card. */
  compact?: boolean;
  flex?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  busy,
  disabled,
  compact,
  flex,
  ...tappable
}: ButtonProps) {
  const { control, tones } = useSurface();
  const looks = {
    filled: { fill: colors.accent, ink: colors.backdrop },
    tonal: { fill: control, ink: tones.primary },
    text: { fill: undefined, ink: tones.accent },
    danger: { fill: colors.danger, ink: colors.backdrop },
  };
  // A faded accent would leave its dark label unreadable.
  const { fill, ink } = looks[disabled && !busy && variant !== 'text' ? 'tonal' : variant];

  return (
    <Tappable
      {...tappable}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        compact && styles.compact,
        flex && styles.flex,
        disabled && styles.disabled,
        busy && styles.busy,
        { backgroundColor: fill },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={ink} />}
      {icon && !busy && <Icon name={icon} color={ink} size={compact ? 16 : 20} />}
      <Text
        variant={compact ? 'label' : 'subheading'}
        color={ink}
        align="center"
        maxFontSizeMultiplier={compact ? 1.4 : 1.8}
        style={styles.label}
      >
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
  },
  compact: { minHeight: size.target },
  flex: { flex: 1 },
  disabled: { opacity: 0.6 },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
