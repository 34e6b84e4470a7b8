import type { MemberCard } from '@bahane/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectDeck, undoSkip, watchDeck } from '../../../core/matching';
import { IconButton, space, Stack, useBottomClearance, useSheet } from '../../design';
import { useAppDispatch, useAppSelector } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { InviteButtons } from '../invites/InviteButtons';
import { NoteSheet } from '../invites/NoteSheet';
import { EmptyDeck } from './EmptyDeck';
import { SwipeCard } from './SwipeCard';
import { useSwipes } from './useSwipes';

export function Deck() {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(watchDeck), [dispatch]);
  const { cards, canUndo } = useAppSelector(selectDeck);
  const swipes = useSwipes(cards);
  const paddingBottom = useBottomClearance();
  const menu = useSheet();
  const note = useSheet();
  const [noteFor, setNoteFor] = useState<MemberCard>();
  const [top] = cards;

  const addNote = (card: MemberCard) =>
    swipes.withInviteFor(card, () => {
      setNoteFor(card);
      note.show();
    });

  return (
    <>
      {swipes.layers.length === 0 ? (
        <EmptyDeck />
      ) : (
        <Stack flex gap="sm" style={[styles.deck, { paddingBottom }]}>
          <Stack flex>
            {swipes.layers.map(({ card, leaving }) => (
              <SwipeCard
                key={card.id}
                card={card}
                leaving={leaving}
                covered={!leaving && card.id !== top?.id}
                invitedYou={swipes.invitedYou(card)}
                canInvite={swipes.canInvite(card)}
                onSwipe={(way) => swipes.swipe(card, way)}
                onGone={() => swipes.land(card)}
              />
            ))}
            <Stack gap="xs" style={styles.corner}>
              {canUndo && (
                <IconButton
                  icon="rotate-ccw"
                  variant="overlay"
                  label={t('discover.undo')}
                  onPress={() => dispatch(undoSkip())}
                />
              )}
              {top && (
                <IconButton
                  icon="more-horizontal"
                  variant="overlay"
                  label={t('card.more', { name: top.displayName })}
                  onPress={menu.show}
                />
              )}
            </Stack>
          </Stack>
          <Stack style={swipes.hasJustInvited && styles.deaf}>
            <InviteButtons
              leading={
                <IconButton
                  icon="x"
                  large
                  label={t('discover.skip')}
                  onPress={() => top && swipes.swipe(top, 'skip')}
                />
              }
              onInvite={() => top && swipes.swipe(top, 'invite')}
              onAddNote={() => top && addNote(top)}
            />
          </Stack>
        </Stack>
      )}
      <SafetyMenu {...menu} member={top} />
      {noteFor && <NoteSheet key={noteFor.id} {...note} member={noteFor} />}
    </>
  );
}

const styles = StyleSheet.create({
  deck: { paddingHorizontal: space.md, paddingTop: space.xxs },
  deaf: { pointerEvents: 'none' },
  corner: { position: 'absolute', top: space.xs, right: space.xs, flexDirection: 'column-reverse' },
});
