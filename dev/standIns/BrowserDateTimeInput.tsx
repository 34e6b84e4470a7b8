import type { DateTimeInputProps } from '@bahane/app/src/core/events';
import { formatTime, fromIstanbulClock, istanbulDay } from '@bahane/domain';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

const UNSEEN: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
};

/** The browser's own date or time input, laid unseen over the app's field. */
export function BrowserDateTimeInput({
  label,
  mode,
  value,
  earliest,
  onChange,
  children,
}: DateTimeInputProps) {
  const parts = { date: istanbulDay(value), time: formatTime(value, 'time', 'en') };
  const pick = (part: string) => {
    const { date, time }: typeof parts = { ...parts, [mode]: part };
    const picked = fromIstanbulClock(new Date(`${date}T${time}Z`));
    if (Number.isFinite(picked)) onChange(picked);
  };
  return (
    <View>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={parts[mode]}
        min={mode === 'date' ? istanbulDay(earliest) : undefined}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ currentTarget }) => pick(currentTarget.value)}
        style={UNSEEN}
      />
    </View>
  );
}
