import type { MemberCard } from '@bahane/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MemberAvatar, useOwnProfile } from '../../account';
import {
  colors,
  Gradient,
  radius,
  Row,
  ScoreRing,
  Sheet,
  size,
  space,
  Stack,
  Tappable,
  Text,
  useSheet,
} from '../../design';
import { CardFlags } from '../card/CardFlags';
import { Portrait } from '../card/Portrait';
import { ScoreBreakdown } from '../card/ScoreBreakdown';
import { scoreParts } from '../card/scoreParts';
import { TasteChips } from '../card/TasteChips';
import { useCardText } from '../card/useCardText';

export interface DeckCardProps {
  card: MemberCard;
  invitedYou: boolean;
  /** Under another card. Its ring fills once it comes to the top. */
  covered: boolean;
}

function ExplainedScore({ card, covered }: Omit<DeckCardProps, 'invitedYou'>) {
  const { t } = useTranslation('matching');
  const explanation = useSheet();
  const viewer = useOwnProfile();
  const { score } = card;
  const value = score.total;
  return (
    <>
      <Tappable
        aria-label={t('card.explain', { value })}
        focusable={!covered}
        tabIndex={covered ? -1 : 0}
        onPress={explanation.show}
      >
        <ScoreRing value={value} parts={scoreParts(score)} size={80} waiting={covered} />
      </Tappable>
      <Sheet {...explanation} title={t('score.title', { value })}>
        <Row aria-hidden gap="xs" justify="center">
          <MemberAvatar member={viewer} size={64} />
          <ScoreRing value={value} parts={scoreParts(score)} size={96} />
          <MemberAvatar member={card} size={64} />
        </Row>
        <ScoreBreakdown score={score} />
      </Sheet>
    </>
  );
}

/** It scrolls when a small phone or large text leaves too little room. */
export const DeckCard = memo(function DeckCard({ card, invitedYou, covered }: DeckCardProps) {
  const { commonGround } = useCardText(card);
  return (
    <View style={styles.card}>
      <ScrollView bounces={false} contentContainerStyle={styles.grow}>
        {/* Taking the touch first leaves upright drags to the scroll view; the swiper takes sideways ones. */}
        <View style={styles.grow} onStartShouldSetResponder={() => true}>
          <Portrait
            card={card}
            ground={colors.panel}
            minHeight={148}
            score={<ExplainedScore card={card} covered={covered} />}
          />
          <Stack gap="sm" style={styles.details}>
            <TasteChips taste={card} shared={card.score.shared} />
            <Text tone="secondary">{commonGround}</Text>
          </Stack>
          <View style={styles.flags}>
            <CardFlags card={card} invitedYou={invitedYou} />
          </View>
        </View>
      </ScrollView>
      <Gradient to={colors.panel} style={styles.fade} />
    </View>
  );
});

const styles = StyleSheet.create({
  // The foot stays blank, since it shows from under the card in front.
  card: {
    flex: 1,
    paddingBottom: space.xs,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
    userSelect: 'none',
  },
  grow: { flexGrow: 1 },
  details: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xs },
  fade: { top: 'auto', bottom: space.xs - 1, height: space.sm },
  // Clear of the buttons in the other corner.
  flags: { position: 'absolute', top: space.md, left: space.sm, right: size.target + space.md },
});
