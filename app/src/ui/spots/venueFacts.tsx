import { isFeatured, type Venue } from '@bahane/domain';
import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../account';
import { Badge, MethodChip, Row, Stack, Text } from '../design';
import { dotted, useNow } from '../runtime';
import { useHoursText } from './useHoursText';

const STATUS_TONES = { open: 'success', closed: 'danger', unknown: 'secondary' } as const;

/** "Open · until 22:00", then whatever else the line should say. */
export function OpenLine({ venue, more = '' }: { venue: Venue; more?: string }) {
  const { t } = useTranslation('spots');
  const { status, change } = useHoursText().state(venue.hours);
  const rest = dotted(change, more);
  return (
    <Text tone="secondary">
      <Text variant={change ? 'label' : 'body'} tone={STATUS_TONES[status]}>
        {t(`hours.${status}`)}
      </Text>
      {rest && ` · ${rest}`}
    </Text>
  );
}

export function FeaturedBadge({ venue }: { venue: Venue }) {
  const { t } = useTranslation('spots');
  return isFeatured(venue, useNow()) ? (
    <Badge tone="gold" icon="star" label={t('featured')} />
  ) : null;
}

/** The viewer's methods that a venue serves, and a line that says so if there are any. */
export function useSharedMethods({ methods }: Venue) {
  const { t } = useTranslation('spots');
  const own = useOwnProfile().methods;
  const shared = intersection(methods, own);
  const count = shared.length;
  if (count === 0) return { shared, line: undefined };
  if (count < own.length) return { shared, line: t('serves.some', { count }) };
  return { shared, line: t(count === 1 ? 'serves.only' : 'serves.all') };
}

export function ServedMethods({ venue }: { venue: Venue }) {
  const { shared, line } = useSharedMethods(venue);
  if (venue.methods.length === 0) return null;
  return (
    <Stack gap="xs">
      <Row wrap gap="xs">
        {union(shared, venue.methods).map((method) => (
          <MethodChip key={method} method={method} shared={shared.includes(method)} />
        ))}
      </Row>
      {line ? <Text tone="secondary">{line}</Text> : null}
    </Stack>
  );
}
