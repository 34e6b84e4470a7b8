import { StyleSheet, View } from 'react-native';
import { useHaptics } from '../foundation/environment';
import { Icon } from '../foundation/Icon';
import { useSurface } from '../foundation/Surface';
import { Tappable } from '../foundation/Tappable';
import { Text } from '../foundation/Text';
import { colors, size, space } from '../tokens';
import { Field } from './Field';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: CheckboxProps) {
  const { outline } = useSurface();
  const haptics = useHaptics();
  const toggle = () => {
    haptics.play('select');
    onChange(!value);
  };
  return (
    <Field label={label} hideLabel error={error}>
      <Tappable role="checkbox" aria-checked={value} onPress={toggle} style={styles.row}>
        <View style={[styles.box, value ? styles.checked : { borderColor: outline }]}>
          {value && <Icon name="check" size={16} color={colors.backdrop} />}
        </View>
        <Text flex>{label}</Text>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
});
