import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHaptics } from '../foundation/environment';
import { Row } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { size } from '../tokens';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface StepperProps extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function Stepper({ value, min, max, onChange, ...field }: StepperProps) {
  const { t } = useTranslation('design');
  const haptics = useHaptics();
  const { label } = field;
  const step = (by: number) => {
    haptics.play('select');
    onChange(value + by);
  };
  return (
    <Field {...field} hideLabel>
      <Row gap="xxs" role="group" aria-label={label}>
        <Text variant="label" flex>
          {label}
        </Text>
        <IconButton
          icon="minus"
          label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <Text variant="heading" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { minWidth: size.target } });
