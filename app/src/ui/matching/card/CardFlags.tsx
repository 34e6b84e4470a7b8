import type { MemberCard } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, Chip, Row } from '../../design';
import { useCardText } from './useCardText';

/** What is true of a member just now: their mood, and whether they wait for the viewer's answer. */
export function CardFlags({ card, invitedYou }: { card: MemberCard; invitedYou: boolean }) {
  const { t } = useTranslation('matching');
  const { mood } = useCardText(card);
  if (!mood && !invitedYou) return null;
  return (
    <Row wrap gap="xs">
      {card.mood && mood && <Chip icon={card.mood} label={mood} />}
      {invitedYou && <Badge tone="gold" icon="mail" label={t('card.invitedYou')} />}
    </Row>
  );
}
