import { DAY, HOUR, inviteExpiresAt, inviteStatusAt, type Invite } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Card,
  colors,
  IconButton,
  radius,
  Row,
  space,
  Stack,
  Text,
} from '../../design';
import { useAppNavigation, useTimeText } from '../../runtime';
import { MemberRow } from '../member/MemberRow';
import { AnswerButtons } from './AnswerButtons';

const STATUS_LOOKS = {
  pending: { tone: 'accent', icon: 'clock' },
  accepted: { tone: 'success', icon: 'check' },
  closed: { tone: 'secondary', icon: 'minus' },
} as const;

interface InviteCardProps {
  invite: Invite;
  now: number;
  onMenu: () => void;
}

function useTimeLeft(invite: Invite, now: number): string {
  const { t } = useTranslation('matching');
  const left = inviteExpiresAt(invite) - now;
  return left > DAY
    ? t('invites.daysLeft', { count: Math.round(left / DAY) })
    : t('invites.hoursLeft', { count: Math.ceil(left / HOUR) });
}

function Summary({ invite, now, onMenu, side }: InviteCardProps & { side: 'from' | 'to' }) {
  const { t } = useTranslation('matching');
  const timeLeft = useTimeLeft(invite, now);
  const sentOn = useTimeText().day(invite.createdAt, 'shortDay');
  const member = invite[side];
  const more = t('card.more', { name: member.displayName });
  return (
    <>
      <MemberRow
        member={member}
        score={invite.score}
        detail={inviteStatusAt(invite, now) === 'pending' ? timeLeft : sentOn}
        trailing={
          <IconButton icon="more-horizontal" variant="plain" label={more} onPress={onMenu} />
        }
      />
      {invite.message && (
        <Stack padding="sm" style={styles.note}>
          <Text>{invite.message}</Text>
        </Stack>
      )}
    </>
  );
}

export function ReceivedInvite(card: InviteCardProps) {
  const { invite } = card;
  return (
    <Card gap="xs" aria-label={invite.from.displayName} style={styles.card}>
      <Summary {...card} side="from" />
      {/* The list recycles this card, and a busy button must not pass to another invite. */}
      <AnswerButtons key={invite.id} inviteId={invite.id} name={invite.from.displayName} compact />
    </Card>
  );
}

export function SentInvite(card: InviteCardProps) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const { to, matchId } = card.invite;
  const status = inviteStatusAt(card.invite, card.now);
  return (
    <Card gap="xs" aria-label={to.displayName} style={styles.card}>
      <Summary {...card} side="to" />
      <Row wrap gap="xs" justify="space-between">
        <Badge {...STATUS_LOOKS[status]} label={t(`invites.status.${status}`)} />
        {matchId && (
          <Button
            label={t('invites.openChat')}
            icon="message-circle"
            variant="tonal"
            compact
            onPress={() => navigation.navigate('Chat', { matchId })}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs },
  note: {
    marginBottom: space.xxs,
    borderRadius: radius.md,
    borderTopLeftRadius: space.xxs,
    backgroundColor: colors.control,
  },
});
