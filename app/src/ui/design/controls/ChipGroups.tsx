import { xor } from 'es-toolkit/array/xor';
import { StyleSheet } from 'react-native';
import { Row } from '../foundation/Stack';
import { Chip, type ChipProps } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Option<Value> extends Pick<
  ChipProps,
  'label' | 'icon' | 'color' | 'locked' | 'disabled'
> {
  value: Value;
}

interface GroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
}

interface SingleChoiceProps<Value> extends GroupProps<Value> {
  value: NoInfer<Value> | null | undefined;
  /** Also reports a press on the chosen chip, so that an optional choice can be cleared. */
  onChange: (value: NoInfer<Value>) => unknown;
}

export function SingleChoice<const Value>({
  options,
  value,
  onChange,
  ...field
}: SingleChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            role="radio"
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface MultiChoiceProps<Value> extends GroupProps<Value> {
  value: readonly NoInfer<Value>[];
  onChange: (value: NoInfer<Value>[]) => unknown;
}

export function MultiChoice<const Value>({
  options,
  value,
  onChange,
  ...field
}: MultiChoiceProps<Value>) {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label} style={styles.chips}>
        {options.map(({ value: option, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            selected={value.includes(option)}
            onPress={() => onChange(xor(value, [option]))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6 } });
