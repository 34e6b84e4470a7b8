import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../foundation/Icon';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { colors, radius, space } from '../tokens';
import type { Action } from './Button';

/** One of a row of equal side actions. */
export function ActionTile({ icon, label, busy, onPress }: Action & { icon: IconName }) {
  return (
    <Tappable disabled={busy} onPress={onPress} style={styles.tile}>
      <Icon name={icon} tone="accent" />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.panel,
  },
});
