import type { EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '../../design';
import { MiniMap } from '../../places';
import { useAppNavigation } from '../../runtime';
import { TYPE_ICONS } from '../artwork/EventCover';

export function EventPlace({ event: { venueId, place, type } }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  return (
    <Section title={t('place.label')}>
      <MiniMap position={place.position} icon={TYPE_ICONS[type]} />
      <ListRow
        title={place.name}
        subtitle={place.address}
        onPress={venueId ? () => navigation.navigate('Venue', { venueId }) : undefined}
      />
    </Section>
  );
}
