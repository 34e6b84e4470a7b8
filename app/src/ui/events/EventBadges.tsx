import { eventStatusAt, isInEarlyAccess, type EventSummary } from '@bahane/domain';
import { compact } from 'es-toolkit/array/compact';
import { useTranslation } from 'react-i18next';
import { Badge, Row } from '../design';
import { useNow } from '../runtime';

const LOOKS = {
  cancelled: { tone: 'danger', icon: 'x' },
  ended: { tone: 'secondary', icon: 'clock' },
  earlyAccess: { tone: 'gold', icon: 'crown' },
  inviteOnly: { tone: 'secondary', icon: 'lock' },
  host: { tone: 'accent', icon: 'star' },
  attendee: { tone: 'success', icon: 'check' },
  invitee: { tone: 'accent', icon: 'mail' },
} as const;

function badgesOf(event: EventSummary, now: number): (keyof typeof LOOKS)[] {
  const status = eventStatusAt(event, now);
  if (status !== 'scheduled') return [status];
  return compact([
    isInEarlyAccess(event, now) && 'earlyAccess',
    event.role !== 'visitor' && event.role,
    event.visibility === 'inviteOnly' && 'inviteOnly',
  ] as const);
}

export function EventBadges({ event }: { event: EventSummary }) {
  const { t } = useTranslation('events');
  const badges = badgesOf(event, useNow());
  if (badges.length === 0) return null;
  return (
    <Row wrap gap="xxs">
      {badges.map((badge) => (
        <Badge key={badge} label={t(`badge.${badge}`)} {...LOOKS[badge]} />
      ))}
    </Row>
  );
}
