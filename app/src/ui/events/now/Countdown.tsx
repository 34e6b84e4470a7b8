import { SECOND, type EventSummary } from '@bahane/domain';
import { Row, Text } from '../../design';
import { useNow } from '../../runtime';
import { Seats } from '../Seats';
import { useEventText } from '../useEventText';
import { useLiveEvent } from '../useLatestEvent';

export const COUNTDOWN_STEP = 10 * SECOND;

/** How long until a Coffee now starts or ends, and its seats. */
export function Countdown({ event }: { event: EventSummary }) {
  const text = useEventText();
  const seats = useLiveEvent(event);
  // The last tick can be older than a table that was opened a moment ago.
  const now = Math.max(useNow(COUNTDOWN_STEP), event.createdAt);
  return (
    <Row wrap gap="xs" justify="space-between">
      <Text variant="label" tone="success">
        {text.countdown(event, now)}
      </Text>
      <Seats seats={seats} />
    </Row>
  );
}
