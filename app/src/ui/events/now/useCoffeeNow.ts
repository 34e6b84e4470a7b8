import {
  COFFEE_NOW_SEATS,
  COFFEE_NOW_START_MINUTES,
  coffeeNowFields,
  coffeeNowTime,
  freshMood,
  USUAL_EVENT_MOOD,
  type CoffeeNowFields,
  type Venue,
} from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { problemOf } from '../../../core/runtime';
import { useOwnProfile } from '../../account';
import { useHaptics } from '../../design';
import { useAppNavigation, useNow, usePorts } from '../../runtime';
import { placeAt } from '../form/PlaceField';

/** Everything is filled in for the host, and follows the cafe and the mood until they change it. */
export function useCoffeeNow(cafe: Venue | null | undefined) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const haptics = useHaptics();
  const { device } = usePorts();
  const profile = useOwnProfile();
  const now = useNow();
  const [clientId] = useState(() => device.newId());
  const [chosen, setChosen] = useState<Partial<CoffeeNowFields>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const [host, { isLoading, isSuccess, error }] = eventsApi.useHostCoffeeNowMutation();

  const mood = chosen.mood ?? freshMood(profile, now) ?? USUAL_EVENT_MOOD;
  const values = {
    mood,
    title: t(`now.titles.${mood}`),
    place: cafe ? placeAt(cafe) : undefined,
    startsInMinutes: COFFEE_NOW_START_MINUTES.usual,
    capacity: COFFEE_NOW_SEATS.usual,
    ...chosen,
  };
  const parsed = coffeeNowFields.safeParse(values);
  const problem = error && problemOf(error);
  const openTableId =
    problem?.code === 'already-hosting' ? String(problem.details.eventId) : undefined;
  const open = (eventId: string) => navigation.replace('Event', { eventId });

  async function submit() {
    setShowsErrors(true);
    const event = parsed.success ? (await host({ ...parsed.data, clientId })).data : undefined;
    haptics.play(event ? 'success' : 'warning');
    if (event) open(event.id);
  }

  return {
    values,
    time: coffeeNowTime(values.startsInMinutes, now),
    errors: showsErrors ? parsed.error?.flatten().fieldErrors : undefined,
    choose: (choice: Partial<CoffeeNowFields>) => setChosen({ ...chosen, ...choice }),
    submit,
    isSubmitting: isLoading,
    hasUnsentTitle: Boolean(chosen.title) && !isLoading && !isSuccess,
    problem,
    goToOpenTable: openTableId ? () => open(openTableId) : undefined,
  };
}
