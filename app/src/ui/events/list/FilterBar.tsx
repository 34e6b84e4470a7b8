import { EVENT_PERIODS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar } from '../../design';
import { useEventText } from '../useEventText';
import { useEventFilter } from './useEvents';

/** The periods in one tap, after whatever the sheet has set, which a tap clears. */
export function FilterBar({ onOpen }: { onOpen: () => void }) {
  const { t } = useTranslation(['events', 'design']);
  const text = useEventText();
  const { filter, change } = useEventFilter();
  const { when, type, mood, radiusKm } = filter;
  return (
    <ChipBar>
      {type && <Chip selected label={t(`type.${type}`)} onPress={() => change({ type: null })} />}
      {mood && (
        <Chip selected label={t(`design:mood.${mood}`)} onPress={() => change({ mood: null })} />
      )}
      {when && typeof when === 'object' && (
        <Chip selected label={text.period(when)} onPress={() => change({ when: null })} />
      )}
      {EVENT_PERIODS.map((period) => (
        <Chip
          key={period}
          label={text.period(period)}
          selected={when === period}
          onPress={() => change({ when: when === period ? null : period })}
        />
      ))}
      <Chip label={t('filter.km', { km: radiusKm })} onPress={onOpen} />
    </ChipBar>
  );
}
