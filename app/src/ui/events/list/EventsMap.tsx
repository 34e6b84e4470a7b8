import type { EventSummary } from '@bahane/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  radius,
  Row,
  Skeleton,
  space,
  Stack,
  Text,
  useBottomClearance,
  useOffline,
} from '../../design';
import { PinMap, useDistanceText, type MapPin } from '../../places';
import { dotted, useAppNavigation } from '../../runtime';
import { EventCover, TYPE_ICONS } from '../artwork/EventCover';
import { EventBadges } from '../EventBadges';
import { Seats } from '../Seats';
import { useEventText } from '../useEventText';
import type { EventsModel } from './useEvents';

const pinOf = ({ id, title, place, type, isCoffeeNow }: EventSummary): MapPin => ({
  id,
  label: title,
  position: place.position,
  icon: isCoffeeNow ? 'zap' : TYPE_ICONS[type],
});

function Preview({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const text = useEventText();
  const distance = useDistanceText();
  return (
    <>
      <Row gap="sm" align="flex-start">
        <EventCover event={event} style={styles.cover} />
        <Stack flex gap="xxs">
          <Text variant="subheading">{event.title}</Text>
          <Text>{dotted(text.moment(event.startsAt), distance.to(event.place.position))}</Text>
          <Text tone="secondary">{event.place.name}</Text>
          <Seats seats={event} />
          <EventBadges event={event} />
        </Stack>
      </Row>
      <Button
        label={t('list.open')}
        onPress={() => navigation.navigate('Event', { eventId: event.id })}
      />
    </>
  );
}

/** What the pins alone cannot say: that they are loading, missing or not all there. */
function MapStatus({ list, isEmpty }: Pick<EventsModel, 'list'> & { isEmpty: boolean }) {
  const { t } = useTranslation('events');
  if (useOffline()) return null;
  if (list.failed)
    return <Chip icon="refresh-cw" label={t('list.failedOnMap')} onPress={list.onRefresh} />;
  if (!list.items)
    return (
      <Skeleton>
        <Chip label={t('list.loadingOnMap')} />
      </Skeleton>
    );
  if (!list.onEndReached) return isEmpty ? <Chip label={t('list.noneOnMap')} /> : null;
  return (
    <Button
      compact
      variant="tonal"
      label={t('list.more')}
      busy={list.loadingMore}
      onPress={list.onEndReached}
    />
  );
}

export function EventsMap({ list, tables }: EventsModel) {
  const bottomInset = useBottomClearance();
  const [selectedId, setSelectedId] = useState<string>();
  const events = useMemo(
    () => [...(tables ?? []).map(({ event }) => event), ...(list.items ?? [])],
    [tables, list.items],
  );
  const pins = useMemo(() => events.map(pinOf), [events]);
  const selected = events.find(({ id }) => id === selectedId);

  return (
    <View style={styles.map}>
      <PinMap
        pins={pins}
        selected={selected && pinOf(selected)}
        onSelect={(pin) => setSelectedId(pin?.id)}
        preview={selected && <Preview event={selected} />}
        bottomInset={bottomInset}
      />
      <View style={styles.status}>
        <MapStatus list={list} isEmpty={events.length === 0} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    marginTop: space.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  status: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  cover: { width: 80, height: 80, borderRadius: radius.md },
});
