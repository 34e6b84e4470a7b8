import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateTimeInputProps } from '../../core/events';
import { Icon, radius, Row, size, space, Text, useSurface } from '../design';
import { useLanguage, usePorts, useTimeText } from '../runtime';

interface MomentRowProps extends Pick<
  DateTimeInputProps,
  'label' | 'value' | 'earliest' | 'onChange'
> {
  withTime?: boolean;
}

/** A label with its date, and its time if asked, each picked in the platform's own picker. */
export function MomentRow({ label, withTime, ...input }: MomentRowProps) {
  const { t } = useTranslation('events');
  const { DateTimeInput } = usePorts();
  const language = useLanguage();
  const time = useTimeText();
  const { control } = useSurface();

  const part = (mode: DateTimeInputProps['mode'], valueText: string) => (
    <DateTimeInput
      {...input}
      mode={mode}
      language={language}
      label={t(`form.${mode}Of`, { label })}
    >
      <Row gap="xs" style={[styles.part, { backgroundColor: control }]}>
        <Icon name={mode === 'date' ? 'calendar' : 'clock'} size={16} tone="secondary" />
        <Text variant="label">{valueText}</Text>
      </Row>
    </DateTimeInput>
  );

  return (
    <Row wrap gap="xs">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Row gap="xs">
        {part('date', time.day(input.value, 'shortDay'))}
        {withTime && part('time', time.format(input.value, 'time'))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  part: { minHeight: size.target, paddingHorizontal: space.sm, borderRadius: radius.sm },
});
