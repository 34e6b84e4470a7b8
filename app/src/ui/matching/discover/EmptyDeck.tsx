import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { refreshDeck, selectDeck, undoSkip } from '../../../core/matching';
import {
  Bone,
  Button,
  Card,
  Pending,
  Row,
  size,
  Skeleton,
  space,
  useBottomClearance,
} from '../../design';
import { useAppDispatch, useAppSelector } from '../../runtime';
import { DECK_ENDS } from './deckEnds';

function DeckSkeleton() {
  return (
    <Skeleton flex>
      <Card gap="sm" style={styles.card}>
        <Bone width="55%" height={26} />
        <Bone width="35%" />
        <Row gap="xs">
          <Bone width="32%" height={30} />
          <Bone width="28%" height={30} />
          <Bone width="22%" height={30} />
        </Row>
      </Card>
      <Bone height={size.control} />
    </Skeleton>
  );
}

/** In place of cards: why there are none and what to do about it, or that they are on their way. */
export function EmptyDeck() {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const { end, problem, canUndo } = useAppSelector(selectDeck);
  const paddingBottom = useBottomClearance();
  const End = end && DECK_ENDS[end];

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {End ? (
        <End />
      ) : (
        <Pending
          failed={problem !== null}
          onRetry={() => dispatch(refreshDeck())}
          skeleton={<DeckSkeleton />}
        />
      )}
      {End && end !== 'paused' && canUndo && (
        <Button
          label={t('discover.undo')}
          icon="rotate-ccw"
          variant="text"
          compact
          onPress={() => dispatch(undoSkip())}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.md, paddingTop: space.xxs },
  card: { flex: 1, justifyContent: 'flex-end' },
});
