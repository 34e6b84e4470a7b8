import { weekdayOf, WEEKDAYS, type OpeningHours } from '@bahane/domain';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '../design';
import { useNow } from '../runtime';
import { useHoursText } from './useHoursText';

export function HoursTable({ hours }: { hours: OpeningHours }) {
  const { t } = useTranslation('spots');
  const words = useHoursText();
  const today = weekdayOf(useNow());
  return (
    <Card gap="xs">
      {WEEKDAYS.map((weekday) => {
        const shifts = sortBy(hours, ['opens']).filter(({ day }) => day === weekday);
        const look =
          weekday === today ? ({ variant: 'label' } as const) : ({ tone: 'secondary' } as const);
        return (
          <Row key={weekday} accessible gap="sm" align="flex-start">
            <Text {...look} flex>
              {words.weekday(weekday)}
            </Text>
            <Text {...look} align="right">
              {shifts.map(words.shift).join('\n') || t('hours.closed')}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}
