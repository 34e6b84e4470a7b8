import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps extends Omit<FieldProps, 'aside'>, Omit<InputProps, 'invalid'> {
  /** Shows "12/140". Unlike `maxLength` it never cuts pasted text: the form's rule refuses it. */
  limit?: number;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  style,
  ...input
}: TextFieldProps) {
  const counter = limit === undefined ? undefined : `${input.value?.length ?? 0}/${limit}`;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} aside={counter}>
      <Input
        {...input}
        aria-label={label}
        invalid={Boolean(error)}
        style={[input.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** What to say, in the member's language, when it is invalid. Default: the error's message. */
  errorText?: string | ((error: FieldError) => string);
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorText,
  ...textField
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const describe = (fault: FieldError) =>
    typeof errorText === 'function' ? errorText(fault) : (errorText ?? fault.message);

  return (
    <TextField
      {...textField}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && describe(error)}
    />
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 104, textAlignVertical: 'top' } });
