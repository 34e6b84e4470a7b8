import type { Message } from '@bahane/domain';
import { useRecyclingState } from '@shopify/flash-list';
import { clamp } from 'es-toolkit/math/clamp';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { imageUri, type MessageRow } from '../../../core/chat';
import { colors, Icon, radius, Row, space, Tappable, Text } from '../../design';
import { useAppNavigation, useProblemText } from '../../runtime';
import { useChatPhoto } from './useChatPhoto';
import { usePhotoStage } from './usePhotoStage';

const NARROWEST = 3 / 4;
const WIDEST = 16 / 9;

interface PhotoBubbleProps extends Pick<MessageRow, 'isOwn' | 'outgoing'> {
  matchId: string;
  message: Extract<Message, { kind: 'photo' }>;
  sender: string;
  onMenu: () => void;
}

/** A received photo is not even downloaded until it is tapped: the message holds only its blur. */
export function PhotoBubble({
  matchId,
  message,
  sender,
  isOwn,
  outgoing,
  onMenu,
}: PhotoBubbleProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const problemText = useProblemText();
  const { id, blur, aspectRatio } = message;
  const [wasTapped, setWasTapped] = useRecyclingState(false, [id]);
  const photo = useChatPhoto(matchId, id, wasTapped || (isOwn && !outgoing));
  const uri = outgoing?.kind === 'photo' ? imageUri('jpeg', outgoing.photo) : photo.uri;
  const stage = usePhotoStage(outgoing) ?? (photo.isFetching ? t('photo.downloading') : undefined);
  const isBusy = stage !== undefined;
  const hint = stage ?? (photo.error ? problemText(photo.error) : t('photo.reveal'));
  const isShown = Boolean(uri) && !isBusy;

  function press() {
    if (outgoing) onMenu();
    else if (uri) navigation.navigate('ChatPhoto', { matchId, messageId: id, isOwn });
    else if (photo.error) void photo.refetch();
    else setWasTapped(true);
  }

  return (
    <Tappable
      aria-label={`${sender}: ${isShown ? t('preview.photo') : hint}`}
      aria-busy={isBusy}
      onPress={press}
      onLongPress={onMenu}
      style={[styles.frame, { aspectRatio: clamp(aspectRatio, NARROWEST, WIDEST) }]}
    >
      {blur ? (
        <Image
          source={imageUri('webp', blur)}
          recyclingKey={id}
          blurRadius={8}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri ? (
        <Image
          source={uri}
          recyclingKey={id}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {!isShown && (
        <Row gap="xs" style={styles.pill}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name={photo.error ? 'refresh-cw' : 'eye'} size={16} />
          )}
          <Text variant="label" style={styles.hint}>
            {hint}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '68%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.control,
  },
  pill: {
    maxWidth: '90%',
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  hint: { flexShrink: 1 },
});
