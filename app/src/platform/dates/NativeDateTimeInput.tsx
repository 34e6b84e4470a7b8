import { startOfIstanbulDay } from '@bahane/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';
import type { DateTimeInputProps } from '../../core/events';

/** iOS draws its own compact field; on Android ours opens the system's dialog. */
export function NativeDateTimeInput({
  label,
  mode,
  value,
  earliest,
  language,
  onChange,
  children,
}: DateTimeInputProps) {
  const picker = {
    mode,
    value: new Date(value),
    minimumDate: new Date(startOfIstanbulDay(Math.min(earliest, value))),
    timeZoneName: 'Europe/Istanbul',
    onValueChange: (_: unknown, picked: Date) => onChange(picked.getTime()),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        themeVariant="dark"
      />
    );
  }
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      android_ripple={{ foreground: true }}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      {children}
    </Pressable>
  );
}
