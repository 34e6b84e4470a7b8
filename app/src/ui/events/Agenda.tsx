import type { EventSummary } from '@bahane/domain';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedList, space, Text } from '../design';
import { useNow, useSlots, useTimeText } from '../runtime';
import { EventCard } from './EventCard';

type AgendaProps = Omit<ComponentProps<typeof PagedList<EventSummary>>, 'renderItem' | 'keyOf'>;

/** Events in the order given, with a heading wherever the day changes. */
export function Agenda(list: AgendaProps) {
  const { t } = useTranslation('events');
  const time = useTimeText();
  const now = useNow();
  const { AdBanner } = useSlots();
  const headingOf = ({ startsAt, endsAt }: EventSummary) =>
    startsAt <= now && now < endsAt ? t('list.underWay') : time.day(startsAt);

  return (
    <PagedList
      {...list}
      keyOf={({ id }) => id}
      renderItem={(event, index) => {
        const previous = list.items?.[index - 1];
        const opensDay = !previous || headingOf(previous) !== headingOf(event);
        return (
          <>
            {opensDay && (
              <Text variant="subheading" role="heading" aria-level={2} style={styles.heading}>
                {headingOf(event)}
              </Text>
            )}
            <EventCard event={event} />
            <AdBanner list="events" row={index} rows={list.items} />
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: space.xs, paddingBottom: space.sm } });
