import type { MemberCard } from '@bahane/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient, Row, space, Stack, TasteBackdrop, Text } from '../../design';
import { usePhotoUrl } from '../../runtime';
import { useCardText } from './useCardText';

const LONG_TITLE = 18;
/** A long name sends the score up into the picture, which grows to keep it clear of the buttons. */
const ROOM_FOR_SCORE = 56;

interface PortraitProps {
  card: MemberCard;
  /** The colour that the picture fades into. */
  ground: string;
  minHeight: number;
  score: ReactNode;
}

/** A member's photo, or their taste drawn in its place, above their name and score. */
export function Portrait({ card, ground, minHeight, score }: PortraitProps) {
  const { title, facts } = useCardText(card);
  const photoUrl = usePhotoUrl(card.photoId, 'full');
  const isLong = title.length > LONG_TITLE;
  return (
    <View style={styles.grow}>
      <View style={[styles.picture, { minHeight: minHeight + (isLong ? ROOM_FOR_SCORE : 0) }]}>
        <TasteBackdrop methods={card.methods} tasteNotes={card.tasteNotes} seed={card.id} />
        {photoUrl && (
          <Image
            source={photoUrl}
            accessibilityLabel=""
            contentPosition="top"
            transition={150}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Gradient to={ground} style={styles.scrim} />
      </View>
      <Row gap="sm" align="flex-start" style={styles.caption}>
        <Stack flex>
          <Text
            variant={isLong ? 'heading' : 'title'}
            role="heading"
            aria-level={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          <Text tone="secondary">{facts}</Text>
        </Stack>
        <View style={isLong ? styles.scoreAbove : styles.score}>{score}</View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  picture: { flexGrow: 1, marginBottom: -space.md, pointerEvents: 'none' },
  scrim: { top: '62%', bottom: -1 },
  caption: { paddingHorizontal: space.md },
  score: { marginTop: -space.lg },
  scoreAbove: { position: 'absolute', right: space.md, bottom: '100%' },
});
