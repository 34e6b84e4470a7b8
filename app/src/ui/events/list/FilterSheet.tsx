import {
  DAY,
  EVENT_PERIODS,
  EVENT_RADIUS_KM,
  EVENT_TYPES,
  NO_EVENT_FILTER,
  type EventFilter,
} from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectViewpoint } from '../../../core/account';
import {
  Button,
  Row,
  Sheet,
  SingleChoice,
  SliderField,
  Stack,
  useTasteOptions,
  type Closable,
} from '../../design';
import { useAppSelector, useNow } from '../../runtime';
import { TYPE_ICONS } from '../artwork/EventCover';
import { MomentRow } from '../MomentRow';
import { useEventFilter } from './useEvents';

type When = EventFilter['when'];

function WhenField({ when, onChange }: { when: When; onChange: (when: When) => void }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const days = typeof when === 'object' ? when : null;
  const chosen = typeof when === 'string' ? when : days && 'days';
  const choose = (choice: NonNullable<typeof chosen>) => {
    if (choice === chosen) return onChange(null);
    onChange(choice === 'days' ? { firstDay: now + DAY, lastDay: now + DAY } : choice);
  };
  return (
    <Stack gap="xs">
      <SingleChoice
        label={t('filter.when')}
        options={[
          ...EVENT_PERIODS.map((value) => ({ value, label: t(`period.${value}`) })),
          { value: 'days', label: t('filter.pickDates'), icon: 'calendar' },
        ]}
        value={chosen}
        onChange={choose}
      />
      {days && (
        <>
          <MomentRow
            label={t('filter.firstDay')}
            value={days.firstDay}
            earliest={now}
            onChange={(firstDay) =>
              onChange({ firstDay, lastDay: Math.max(firstDay, days.lastDay) })
            }
          />
          <MomentRow
            label={t('filter.lastDay')}
            value={days.lastDay}
            earliest={days.firstDay}
            onChange={(lastDay) =>
              onChange({ firstDay: Math.min(days.firstDay, lastDay), lastDay })
            }
          />
        </>
      )}
    </Stack>
  );
}

/** Choices wait here until they are applied, so that dragging the slider asks the server nothing. */
export function FilterSheet({ onClose }: Pick<Closable, 'onClose'>) {
  const { t } = useTranslation('events');
  const { moods } = useTasteOptions();
  const { filter, change } = useEventFilter();
  const isFromCentre = useAppSelector(selectViewpoint)?.isCityCentre;
  const [draft, setDraft] = useState(filter);
  const set = (changed: Partial<EventFilter>) => setDraft((before) => ({ ...before, ...changed }));
  const apply = (applied: EventFilter) => {
    change(applied);
    onClose();
  };

  return (
    <Sheet
      open
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <Row gap="xs">
          <Button
            label={t('filter.reset')}
            variant="tonal"
            onPress={() => apply(NO_EVENT_FILTER)}
          />
          <Button flex label={t('filter.apply')} onPress={() => apply(draft)} />
        </Row>
      }
    >
      <WhenField when={draft.when} onChange={(when) => set({ when })} />
      <SingleChoice
        label={t('filter.type')}
        options={EVENT_TYPES.map((value) => ({
          value,
          label: t(`type.${value}`),
          icon: TYPE_ICONS[value],
        }))}
        value={draft.type}
        onChange={(type) => set({ type: type === draft.type ? null : type })}
      />
      <SingleChoice
        label={t('filter.mood')}
        options={moods}
        value={draft.mood}
        onChange={(mood) => set({ mood: mood === draft.mood ? null : mood })}
      />
      <SliderField
        label={t('filter.radius')}
        valueText={t('filter.km', { km: draft.radiusKm })}
        hint={isFromCentre ? t('filter.fromCentre') : undefined}
        value={draft.radiusKm}
        min={EVENT_RADIUS_KM.min}
        max={EVENT_RADIUS_KM.max}
        onChange={(radiusKm) => set({ radiusKm })}
      />
    </Sheet>
  );
}
