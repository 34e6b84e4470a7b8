import { EVENT_RADIUS_KM } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../design';
import { useAppNavigation } from '../../runtime';
import { useEventFilter } from './useEvents';

export function NoEvents() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const { filter, change, activeCount } = useEventFilter();
  const isNarrowed = activeCount > 0;
  const { max } = EVENT_RADIUS_KM;
  return (
    <EmptyState
      compact
      scene={isNarrowed ? 'search' : 'events'}
      title={t(isNarrowed ? 'list.filteredTitle' : 'list.emptyTitle')}
      message={
        isNarrowed ? t('list.filteredMessage') : t('list.emptyMessage', { km: filter.radiusKm })
      }
    >
      {isNarrowed ? (
        <Button
          variant="tonal"
          label={t('filter.clear')}
          onPress={() => change({ when: null, type: null, mood: null })}
        />
      ) : (
        <Button
          variant="tonal"
          icon="plus"
          label={t('form.planTitle')}
          onPress={() => navigation.navigate('EventForm')}
        />
      )}
      {filter.radiusKm < max && (
        <Button
          variant="text"
          label={t('list.widen', { km: max })}
          onPress={() => change({ radiusKm: max })}
        />
      )}
    </EmptyState>
  );
}
