import { EVENT_SEATS, EVENT_TYPES, type BrewMethod, type EventType } from '@bahane/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../account';
import { Field, SingleChoice, Stack, Stepper } from '../../design';
import { useUpgrade } from '../../membership';
import { useNow } from '../../runtime';
import { TYPE_ICONS } from '../artwork/EventCover';
import { MomentRow } from '../MomentRow';
import { PlaceField } from './PlaceField';
import type { EventFormControl } from './useEventForm';

const USUAL_SIZES = [2, 6, 12, 30, 100, EVENT_SEATS.max];

interface Bound {
  control: EventFormControl;
}

/** Moving the start moves the end with it. */
export function TimeField({ control }: Bound) {
  const { t } = useTranslation('events');
  const now = useNow();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'time' });
  const { startsAt, endsAt } = value;
  return (
    <Field
      hideLabel
      label={t('filter.when')}
      hint={t('form.timeZone')}
      error={fieldState.error?.message}
    >
      <MomentRow
        withTime
        label={t('form.starts')}
        value={startsAt}
        earliest={now}
        onChange={(at) => onChange({ startsAt: at, endsAt: at + endsAt - startsAt })}
      />
      <MomentRow
        withTime
        label={t('form.ends')}
        value={endsAt}
        earliest={startsAt}
        onChange={(at) => onChange({ startsAt, endsAt: at })}
      />
    </Field>
  );
}

export function WhereField({ control, sharedMethods }: Bound & { sharedMethods: BrewMethod[] }) {
  const { t } = useTranslation('events');
  const { methods } = useOwnProfile();
  const { startsAt } = useWatch({ control, name: 'time' });
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'place' });
  const suggest =
    sharedMethods.length > 0
      ? { methods: sharedMethods, title: t('place.sharedMethods') }
      : { methods, title: t('place.ownMethods') };
  const errorText = error?.type === 'server' ? error.message : t('place.missing');
  return (
    <PlaceField
      value={value}
      onChange={onChange}
      startsAt={startsAt}
      suggest={suggest}
      error={error && errorText}
    />
  );
}

export function TypeField({
  control,
  isBusiness,
  keptType,
}: Bound & { isBusiness: boolean; keptType?: EventType }) {
  const { t } = useTranslation('events');
  const upgrade = useUpgrade();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'type' });
  const isLocked = (type: EventType) => !isBusiness && type !== 'meetup' && type !== keptType;
  return (
    <SingleChoice
      label={t('filter.type')}
      hint={isBusiness ? undefined : t('form.businessTypes')}
      error={fieldState.error?.message}
      options={EVENT_TYPES.map((type) => ({
        value: type,
        label: t(`type.${type}`),
        icon: isLocked(type) ? 'lock' : TYPE_ICONS[type],
      }))}
      value={value}
      onChange={(type) =>
        isLocked(type)
          ? upgrade('eventTypes', (isUnlocked) => isUnlocked && onChange(type))
          : onChange(type)
      }
    />
  );
}

export function SeatsField({ control, taken }: Bound & { taken: number }) {
  const { t } = useTranslation('events');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'capacity' });
  const min = Math.max(EVENT_SEATS.min, taken);
  return (
    <Stack gap="xxs">
      <Stepper
        label={t('form.seats')}
        error={fieldState.error?.message}
        value={value}
        min={min}
        max={EVENT_SEATS.max}
        onChange={onChange}
      />
      <SingleChoice
        hideLabel
        label={t('form.usualSeats')}
        options={USUAL_SIZES.map((seats) => ({
          value: seats,
          label: String(seats),
          disabled: seats < min,
        }))}
        value={value}
        onChange={onChange}
      />
    </Stack>
  );
}
