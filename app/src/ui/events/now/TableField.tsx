import { COFFEE_NOW_SEATS, type CoffeeNowFields } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, space, Stack, Stepper } from '../../design';
import { EventCover } from '../artwork/EventCover';

interface TableFieldProps extends Pick<CoffeeNowFields, 'mood' | 'capacity'> {
  onChange: (capacity: number) => void;
}

/** The table as others will see it. Each seat lays another cup. */
export function TableField({ mood, capacity, onChange }: TableFieldProps) {
  const { t } = useTranslation('events');
  const { min, max } = COFFEE_NOW_SEATS;
  return (
    <Card padded={false}>
      <EventCover
        event={{ type: 'meetup', isCoffeeNow: true, mood, capacity }}
        style={styles.table}
      />
      <Stack style={styles.seats}>
        <Stepper label={t('form.seats')} value={capacity} min={min} max={max} onChange={onChange} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { width: '100%', aspectRatio: 400 / 176 },
  seats: { padding: space.xs, paddingLeft: space.md },
});
