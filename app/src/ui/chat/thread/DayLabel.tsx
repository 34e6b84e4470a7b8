import { DAY } from '@bahane/domain';
import { Stack, Text } from '../../design';
import { useNow, useTimeText } from '../../runtime';

const YEAR_GOES_WITHOUT_SAYING = 180 * DAY;

export function DayLabel({ at }: { at: number }) {
  const { day } = useTimeText();
  const isRecent = useNow() - at < YEAR_GOES_WITHOUT_SAYING;
  return (
    <Stack padding="sm">
      <Text role="heading" aria-level={2} variant="caption" tone="secondary" align="center">
        {day(at, isRecent ? 'day' : 'date')}
      </Text>
    </Stack>
  );
}
