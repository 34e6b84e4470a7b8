import {
  hoursFromRows,
  MINUTE,
  rowsFromHours,
  startOfIstanbulDay,
  WEEKDAYS,
  type HoursRow,
  type OpeningHours,
} from '@bahane/domain';
import { difference } from 'es-toolkit/array/difference';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Field,
  Icon,
  IconButton,
  MultiChoice,
  radius,
  Row,
  Stack,
  Text,
  useSurface,
} from '../../design';
import { useLanguage, useNow, usePorts } from '../../runtime';
import { useHoursText } from '../useHoursText';

const USUAL_DAY = { opens: 9 * 60, closes: 22 * 60 };

function TimeField({
  label,
  minutes,
  onChange,
}: {
  label: string;
  minutes: number;
  onChange: (minutes: number) => void;
}) {
  const { DateTimeInput } = usePorts();
  const midnight = startOfIstanbulDay(useNow());
  return (
    <Stack flex>
      <Field label={label}>
        <DateTimeInput
          label={label}
          mode="time"
          language={useLanguage()}
          earliest={midnight}
          value={midnight + minutes * MINUTE}
          onChange={(time) => onChange(Math.floor((time - startOfIstanbulDay(time)) / MINUTE))}
        >
          <Row
            gap="xs"
            padding="sm"
            style={[styles.time, { backgroundColor: useSurface().control }]}
          >
            <Icon name="clock" size={16} tone="secondary" />
            <Text variant="reading">{useHoursText().clock(minutes)}</Text>
          </Row>
        </DateTimeInput>
      </Field>
    </Stack>
  );
}

interface RowProps {
  label: string;
  row: HoursRow;
  onChange: (row: HoursRow) => void;
  onRemove: () => void;
}

function HoursCard({ label, row, onChange, onRemove }: RowProps) {
  const { t } = useTranslation('spots');
  const { weekday } = useHoursText();
  const options = WEEKDAYS.map((value: number) => ({
    value,
    label: weekday(value, 'shortWeekdays'),
  }));
  return (
    <Card gap="sm" aria-label={label}>
      <MultiChoice
        hideLabel
        label={t('add.days')}
        options={options}
        value={row.days}
        onChange={(days) => onChange({ ...row, days })}
      />
      <Row gap="xs" align="flex-end">
        <TimeField
          label={t('add.opens')}
          minutes={row.opens}
          onChange={(opens) => onChange({ ...row, opens })}
        />
        <TimeField
          label={t('add.closes')}
          minutes={row.closes}
          onChange={(closes) => onChange({ ...row, closes })}
        />
        <IconButton
          icon="trash-2"
          variant="plain"
          label={t('add.removeHours')}
          onPress={onRemove}
        />
      </Row>
      {row.closes > 0 && row.closes <= row.opens && (
        <Text tone="secondary">{t('add.nextDay')}</Text>
      )}
    </Card>
  );
}

interface HoursFieldProps {
  initial: OpeningHours | null;
  onChange: (hours: OpeningHours | null) => void;
  error?: string;
}

export function HoursField({ initial, onChange, error }: HoursFieldProps) {
  const { t } = useTranslation('spots');
  const [rows, setRows] = useState(() => rowsFromHours(initial));

  function change(next: HoursRow[]) {
    setRows(next);
    onChange(hoursFromRows(next));
  }
  const freeDays = difference<number>(
    WEEKDAYS,
    rows.flatMap(({ days }) => days),
  );

  return (
    <Field
      label={t('add.hours')}
      error={error}
      hint={rows.length > 0 ? t('add.hoursHint') : undefined}
    >
      {rows.map((row, index) => (
        <HoursCard
          key={index}
          label={t('add.hoursRow', { number: index + 1 })}
          row={row}
          onChange={(edited) => change(rows.map((other) => (other === row ? edited : other)))}
          onRemove={() => change(rows.filter((other) => other !== row))}
        />
      ))}
      <Button
        icon="plus"
        label={t('add.addHours')}
        variant="tonal"
        compact
        onPress={() => change([...rows, { ...USUAL_DAY, days: freeDays }])}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ time: { borderRadius: radius.md } });
