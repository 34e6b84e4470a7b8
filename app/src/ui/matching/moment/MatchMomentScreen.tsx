import { partnerIn } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { liveMatch } from '../../../core/matching';
import { useOwnProfile } from '../../account';
import {
  Badge,
  Bone,
  Button,
  EmptyState,
  Pending,
  Screen,
  Skeleton,
  Stack,
  Text,
  useIsShort,
} from '../../design';
import { useSilencedPushes } from '../../notifications';
import { useAppNavigation, useLive, type ScreenProps } from '../../runtime';
import { TasteChips } from '../card/TasteChips';
import { Cheers } from './Cheers';

function MomentSkeleton() {
  return (
    <Skeleton flex>
      <Stack flex gap="md" align="center" justify="center">
        <Bone width={244} height={244} />
        <Bone width="70%" height={32} />
        <Bone width="50%" />
      </Stack>
    </Skeleton>
  );
}

export function MatchMomentScreen({ route: { params } }: ScreenProps<'MatchMoment'>) {
  const { t } = useTranslation(['matching', 'design']);
  const navigation = useAppNavigation();
  const profile = useOwnProfile();
  const isShort = useIsShort();
  const { data: match, error, isError, refetch } = useLive(liveMatch, params.matchId);
  const partner = match?.status === 'active' && partnerIn(match, profile.id);
  const leave = () => navigation.goBack();
  useSilencedPushes(`/chats/${params.matchId}`, true);

  if (!partner) {
    return (
      <Screen modal>
        {match === undefined && error?.kind !== 'refusal' ? (
          <Pending failed={isError} onRetry={refetch} skeleton={<MomentSkeleton />} />
        ) : (
          <EmptyState
            scene="paused"
            title={t('moment.ended')}
            action={{ label: t('member.back'), onPress: leave }}
          />
        )}
      </Screen>
    );
  }

  const { total, shared } = match.score;
  return (
    <Screen
      modal
      footer={
        <Button
          label={t('moment.sayHello')}
          icon="message-circle"
          onPress={() => navigation.replace('Chat', params)}
        />
      }
    >
      <Stack gap="md" align="center" justify="center" style={{ flexGrow: 1 }}>
        <Cheers left={profile} right={partner} />
        <Badge tone="gold" label={t('design:score', { value: total })} />
        <Stack gap="xs">
          <Text variant={isShort ? 'title' : 'display'} role="heading" align="center">
            {t('moment.title')}
          </Text>
          <Text variant="reading" tone="secondary" align="center">
            {t('moment.message', { name: partner.displayName })}
          </Text>
        </Stack>
        <TasteChips taste={shared} shared={shared} centred />
      </Stack>
    </Screen>
  );
}
