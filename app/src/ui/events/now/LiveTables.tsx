import type { HostedEvent } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberAvatar } from '../../account';
import {
  Button,
  Card,
  colors,
  radius,
  Row,
  ScoreRing,
  size,
  space,
  Stack,
  Text,
  withAlpha,
} from '../../design';
import { useDistanceText } from '../../places';
import { dotted, useAppNavigation } from '../../runtime';
import { EventCover } from '../artwork/EventCover';
import { EventBadges } from '../EventBadges';
import { Countdown } from './Countdown';

/** More would push the planned events out of sight. */
const SHOWN_AT_FIRST = 3;

function LiveTable({ event, host }: HostedEvent) {
  const { t } = useTranslation('design');
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  return (
    <Card gap="sm" onPress={() => navigation.navigate('Event', { eventId: event.id })}>
      <Row gap="sm">
        {host ? <MemberAvatar member={host} /> : <EventCover event={event} style={styles.cover} />}
        <Stack flex>
          <Text variant="subheading">{event.title}</Text>
          <Text tone="secondary">
            {dotted(host?.displayName, t(`mood.${event.mood}`), distance.to(event.place.position))}
          </Text>
        </Stack>
        {typeof host?.score === 'number' && <ScoreRing value={host.score} size={52} />}
      </Row>
      <Countdown event={event} />
      <EventBadges event={event} />
    </Card>
  );
}

/** Other members' open tables. */
export function LiveTables({ tables }: { tables: HostedEvent[] }) {
  const { t } = useTranslation('events');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? tables : tables.slice(0, SHOWN_AT_FIRST);
  if (tables.length === 0) return null;

  return (
    <>
      <Row gap="xs" style={styles.heading}>
        <View style={styles.halo}>
          <View style={styles.dot} />
        </View>
        <Text variant="subheading" role="heading" aria-level={2} flex>
          {t('now.live')}
        </Text>
      </Row>
      {shown.map((table) => (
        <LiveTable key={table.event.id} {...table} />
      ))}
      {shown.length < tables.length && (
        <Button
          compact
          variant="text"
          label={t('now.showAll', { total: tables.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs },
  cover: { width: size.target, height: size.target, borderRadius: radius.pill },
  halo: {
    padding: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: withAlpha(colors.success, 0.22),
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.success },
});
