import { StyleSheet, Switch } from 'react-native';
import { useHaptics } from '../foundation/environment';
import { Icon, type IconName } from '../foundation/Icon';
import { Row, Stack } from '../foundation/Stack';
import { useSurface } from '../foundation/Surface';
import { Text } from '../foundation/Text';
import { colors, size, space } from '../tokens';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}

// Browsers take the colour of a switched-on thumb from a property of their own.
const thumb = { thumbColor: colors.cream, activeThumbColor: colors.cream };

export function SwitchRow({ label, hint, icon, value, onChange, disabled }: SwitchRowProps) {
  const { outline } = useSurface();
  const haptics = useHaptics();
  return (
    <Row gap="sm" style={styles.row}>
      {icon && <Icon name={icon} tone="secondary" />}
      <Stack flex>
        <Text variant="reading">{label}</Text>
        {hint ? <Text tone="secondary">{hint}</Text> : null}
      </Stack>
      <Switch
        {...thumb}
        aria-label={label}
        value={value}
        disabled={disabled}
        hitSlop={space.sm}
        onValueChange={(next) => {
          haptics.play('select');
          onChange(next);
        }}
        trackColor={{ false: outline, true: colors.accent }}
        ios_backgroundColor={outline}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: size.control, paddingVertical: space.xs } });
