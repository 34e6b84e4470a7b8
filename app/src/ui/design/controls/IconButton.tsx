import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CountBadge } from '../content/Badge';
import { Icon, type IconName } from '../foundation/Icon';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { colors, radius, size, withAlpha } from '../tokens';
import type { Action } from './Button';

interface IconButtonProps extends Action {
  icon: IconName;
  /** `overlay` stands on a photo, a map or the camera. */
  variant?: 'tonal' | 'filled' | 'plain' | 'overlay';
  badge?: number;
  /** What a screen reader says that the badge counts. */
  badgeMeans?: 'new' | 'active';
  /** As high as a full button, to stand beside one. */
  large?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  badge = 0,
  badgeMeans = 'new',
  large,
  busy,
  disabled,
}: IconButtonProps) {
  const { t } = useTranslation('design');
  const { control, tones } = useSurface();
  const { fill, ink } = {
    tonal: { fill: control, ink: tones.primary },
    filled: { fill: colors.accent, ink: colors.backdrop },
    plain: { fill: undefined, ink: tones.secondary },
    overlay: { fill: withAlpha(colors.panel, 0.82), ink: colors.text },
  }[variant];
  const side = large ? size.control : size.target;

  return (
    <Tappable
      aria-label={badge > 0 ? t(`badge.${badgeMeans}`, { label, badge }) : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { width: side, height: side, backgroundColor: fill }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        <Icon name={icon} color={ink} size={large ? 22 : 20} />
      )}
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badge} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  badge: { position: 'absolute', top: -2, right: -2 },
});
