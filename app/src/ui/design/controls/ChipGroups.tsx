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

interface ChoicesProps<Value> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly unknown[];
  onPress: (value: Value) => unknown;
}

function Choices<Value>({ options, role, chosen, onPress, ...field }: ChoicesProps<Value>) {
  const groupRole = role === 'radio' ? 'radiogroup' : 'group';
  return (
    <Field {...field}>
      <Row wrap role={groupRole} aria-label={field.label} style={styles.chips}>
        {options.map(({ value, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            role={role}
            selected={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface SingleChoiceProps<Value> extends GroupProps<Value> {
  value: NoInfer<Value> | null | undefined;
  /** Also reports a press on the chosen chip, so that an optional choice can be cleared. */
  onChange: (value: NoInfer<Value>) => unknown;
}

export function SingleChoice<const Value>({ value, onChange, ...group }: SingleChoiceProps<Value>) {
  return <Choices {...group} role="radio" chosen={[value]} onPress={onChange} />;
}

interface MultiChoiceProps<Value> extends GroupProps<Value> {
  value: readonly NoInfer<Value>[];
  onChange: (value: NoInfer<Value>[]) => unknown;
}

export function MultiChoice<const Value>({ value, onChange, ...group }: MultiChoiceProps<Value>) {
  const toggle = (option: Value) => onChange(xor(value, [option]));
  return <Choices {...group} role="checkbox" chosen={value} onPress={toggle} />;
}

const styles = StyleSheet.create({ chips: { columnGap: 6 } });
