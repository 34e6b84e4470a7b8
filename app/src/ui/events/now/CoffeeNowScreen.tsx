import {
  COFFEE_NOW_SEATS,
  COFFEE_NOW_START_MINUTES,
  EVENT_TITLE_LENGTH,
  type Venue,
} from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import {
  DiscardGuard,
  FormFooter,
  Screen,
  SingleChoice,
  Stepper,
  TextField,
  useTasteOptions,
} from '../../design';
import { useProblemText, type ScreenProps } from '../../runtime';
import { useVenue } from '../../spots';
import { PlaceField } from '../form/PlaceField';
import { useEventText } from '../useEventText';
import { useCoffeeNow } from './useCoffeeNow';

/** `cafe` is undefined while it is being looked for, and null when there is none. */
function CoffeeNowForm({ cafe }: { cafe: Venue | null | undefined }) {
  const { t } = useTranslation('events');
  const { moods } = useTasteOptions();
  const text = useEventText();
  const problemText = useProblemText();
  const { values, time, errors, choose, problem, goToOpenTable, ...form } = useCoffeeNow(cafe);
  const lacksCafe = cafe === null && !values.place;

  return (
    <Screen
      modal
      title={t('now.name')}
      footer={
        <FormFooter
          icon="zap"
          label={t('now.submit')}
          errors={errors}
          problem={problem && problemText(problem)}
          remedy={goToOpenTable && { label: t('now.openTable'), onPress: goToOpenTable }}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <PlaceField
        hideLabel
        value={values.place}
        startsAt={time.startsAt}
        hint={t(lacksCafe ? 'now.noCafeNear' : 'now.privacy')}
        error={errors?.place && (values.place ? errors.place[0] : t('place.missing'))}
        onChange={(place) => choose({ place })}
      />
      <TextField
        label={t('form.title')}
        limit={EVENT_TITLE_LENGTH.max}
        value={values.title}
        error={errors?.title?.[0]}
        onChangeText={(title) => choose({ title })}
      />
      <SingleChoice
        label={t('now.start')}
        aside={`${text.clock(time.startsAt)}–${text.clock(time.endsAt)}`}
        options={COFFEE_NOW_START_MINUTES.choices.map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? t('now.startNow') : t('now.startIn', { minutes }),
        }))}
        value={values.startsInMinutes}
        onChange={(startsInMinutes) => choose({ startsInMinutes })}
      />
      <Stepper
        label={t('form.seats')}
        value={values.capacity}
        min={COFFEE_NOW_SEATS.min}
        max={COFFEE_NOW_SEATS.max}
        onChange={(capacity) => choose({ capacity })}
      />
      <SingleChoice
        label={t('filter.mood')}
        options={moods}
        value={values.mood}
        onChange={(mood) => choose({ mood })}
      />
      <DiscardGuard when={form.hasUnsentTitle} />
    </Screen>
  );
}

function AtVenue({ venueId }: { venueId: string }) {
  return <CoffeeNowForm cafe={useVenue(venueId).venue} />;
}

function AtNearestCafe() {
  return (
    <CoffeeNowForm cafe={eventsApi.useCoffeeNowCafeQuery(COFFEE_NOW_START_MINUTES.usual).data} />
  );
}

export function CoffeeNowScreen({ route }: ScreenProps<'CoffeeNow'>) {
  const venueId = route.params?.venueId;
  return venueId ? <AtVenue venueId={venueId} /> : <AtNearestCafe />;
}
