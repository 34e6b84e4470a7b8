import { COFFEE_NOW_START_MINUTES, type EventSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { eventsApi } from '../../../core/events';
import { art, Button, Card, Cup, Ink, Row, Saucer, Stack, Steam, Text } from '../../design';
import { useDistanceText } from '../../places';
import { dotted, useAppNavigation, useIsOnline } from '../../runtime';
import { Countdown } from './Countdown';

function Pitch({ title, line }: { title: string; line: string }) {
  return (
    <Row gap="sm">
      <Stack flex gap="xxs">
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text tone="secondary">{line}</Text>
      </Stack>
      <View aria-hidden>
        <Svg width={56} height={56} viewBox="0 0 120 120">
          <Circle cx={60} cy={60} r={60} fill={art.amber} />
          <Ink width={4}>
            <Steam x={58} y={40} color={art.line} scale={0.85} />
            <Saucer x={58} y={92} scale={0.9} />
            <Cup x={58} y={91} scale={0.9} />
          </Ink>
        </Svg>
      </View>
    </Row>
  );
}

/** Leads the Events tab: the way to open a table, or the table that the member has open. */
export function CoffeeNowCard({ hosted }: { hosted?: EventSummary }) {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const distance = useDistanceText();
  const isOnline = useIsOnline();
  const cafe = eventsApi.useCoffeeNowCafeQuery(COFFEE_NOW_START_MINUTES.usual).data;

  if (hosted) {
    return (
      <Card glow gap="sm">
        <Pitch title={t('now.hosting')} line={dotted(hosted.title, hosted.place.name)} />
        <Countdown event={hosted} />
        <Button
          label={t('now.openTable')}
          onPress={() => navigation.navigate('Event', { eventId: hosted.id })}
        />
      </Card>
    );
  }
  return (
    <Card glow gap="sm">
      <Pitch
        title={t('now.pitch')}
        line={cafe ? dotted(cafe.name, distance.to(cafe.position)) : t('now.noCafe')}
      />
      <Button
        icon="zap"
        label={t('now.name')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('CoffeeNow')}
      />
    </Card>
  );
}
