import { COFFEE_NOW_START_MINUTES, EVENT_TITLE_LENGTH, type Venue } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import {
  DiscardGuard,
  Field,
  FormFooter,
  Screen,
  SectionPending,
  Segmented,
  SingleChoice,
  Stack,
  TextField,
  useTasteOptions,
} from '../../design';
import { useProblemText, type ScreenProps } from '../../runtime';
import { useVenue } from '../../spots';
import { PlaceField } from '../form/PlaceField';
import { useEventText } from '../useEventText';
import { TableField } from './TableField';
import { useCoffeeNow } from './useCoffeeNow';

interface CafeSearch {
  /** Undefined until it is known, and null when there is none. */
  data?: Venue | null;
  isError: boolean;
  refetch: () => unknown;
}

function CoffeeNowForm({ search }: { search: CafeSearch }) {
  const cafe = search.data;
  const { t } = useTranslation('events');
  const { moods } = useTasteOptions();
  const text = useEventText();
  const problemText = useProblemText();
  const { values, time, errors, choose, problem, goToOpenTable, ...form } = useCoffeeNow(cafe);
  const starts = COFFEE_NOW_START_MINUTES.choices.map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? t('now.startNow') : t('now.startIn', { minutes }),
  }));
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
      <Stack gap="sm">
        <TableField
          mood={values.mood}
          capacity={values.capacity}
          onChange={(capacity) => choose({ capacity })}
        />
        <PlaceField
          hideLabel
          pending={cafe === undefined && <SectionPending query={search} rows={1} />}
          value={values.place}
          startsAt={time.startsAt}
          hint={t(lacksCafe ? 'now.noCafeNear' : 'now.privacy')}
          error={errors?.place && (values.place ? errors.place[0] : t('place.missing'))}
          onChange={(place) => choose({ place })}
        />
      </Stack>
      <Field
        label={t('now.start')}
        aside={`${text.clock(time.startsAt)}–${text.clock(time.endsAt)}`}
      >
        <Segmented
          label={t('now.start')}
          options={starts}
          value={values.startsInMinutes}
          onChange={(startsInMinutes) => choose({ startsInMinutes })}
        />
      </Field>
      <TextField
        label={t('form.title')}
        limit={EVENT_TITLE_LENGTH.max}
        value={values.title}
        error={errors?.title?.[0]}
        onChangeText={(title) => choose({ title })}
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
  const { venue, failed, onRetry } = useVenue(venueId);
  return <CoffeeNowForm search={{ data: venue, isError: failed, refetch: onRetry }} />;
}

function AtNearestCafe() {
  return <CoffeeNowForm search={eventsApi.useCoffeeNowCafeQuery(COFFEE_NOW_START_MINUTES.usual)} />;
}

export function CoffeeNowScreen({ route }: ScreenProps<'CoffeeNow'>) {
  const venueId = route.params?.venueId;
  return venueId ? <AtVenue venueId={venueId} /> : <AtNearestCafe />;
}
