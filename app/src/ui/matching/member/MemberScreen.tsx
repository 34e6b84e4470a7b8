import type { MemberCard, Relation } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import {
  colors,
  EmptyState,
  IconButton,
  Pending,
  ScoreRing,
  Screen,
  Section,
  Stack,
  useSheet,
} from '../../design';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { CardFlags } from '../card/CardFlags';
import { Portrait } from '../card/Portrait';
import { ScoreBreakdown } from '../card/ScoreBreakdown';
import { scoreParts } from '../card/scoreParts';
import { TasteChips } from '../card/TasteChips';
import { MemberActions } from './MemberActions';
import { ProfileLimit } from './ProfileLimit';
import { useMemberCard } from './useMemberCard';

function FullCard({ card, relation }: { card: MemberCard; relation: Relation }) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const menu = useSheet();
  const { height } = useWindowDimensions();
  const { score, displayName: name } = card;
  const ring = <ScoreRing value={score.total} parts={scoreParts(score)} size={80} />;

  return (
    <Screen
      title={name}
      hero={
        <Portrait card={card} ground={colors.backdrop} minHeight={height * 0.48} score={ring} />
      }
      actions={
        <IconButton icon="more-horizontal" label={t('card.more', { name })} onPress={menu.show} />
      }
      footer={<MemberActions member={card} relation={relation} />}
    >
      <Stack gap="sm">
        <CardFlags card={card} invitedYou={relation.kind === 'invitedYou'} />
        <TasteChips taste={card} shared={score.shared} />
      </Stack>
      <Section title={t('score.title', { value: score.total })}>
        <ScoreBreakdown score={score} />
      </Section>
      <SafetyMenu {...menu} member={card} onBlocked={() => navigation.goBack()} />
    </Screen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const { opened, barrier, failed, retry } = useMemberCard(route.params.memberId);
  if (opened && !barrier) return <FullCard {...opened} />;

  return (
    <Screen>
      {barrier === 'limit' && <ProfileLimit />}
      {barrier === 'unavailable' && (
        <EmptyState
          scene="paused"
          title={t('member.unavailable')}
          action={{ label: t('member.back'), onPress: () => navigation.goBack() }}
        />
      )}
      {!barrier && <Pending failed={failed} onRetry={retry} />}
    </Screen>
  );
}
