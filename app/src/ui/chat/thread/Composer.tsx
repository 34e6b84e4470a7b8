import { MAX_MESSAGE_LENGTH, messageTextSchema } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { draftChanged, selectDraft, sendDraft } from '../../../core/chat';
import { IconButton, Input, radius, Row, Text, useHaptics } from '../../design';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../runtime';
import { PhotoButton } from '../photos/PhotoButton';

export function Composer({ matchId }: { matchId: string }) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const haptics = useHaptics();
  const isOnline = useIsOnline();
  const draft = useAppSelector((state) => selectDraft(state, matchId));
  const isSendable = messageTextSchema.safeParse(draft).success;
  // A long paste is kept whole, for the member to shorten.
  const excess = isSendable ? 0 : draft.trim().length - MAX_MESSAGE_LENGTH;

  const send = () => {
    haptics.play('select');
    dispatch(sendDraft(matchId));
  };

  return (
    <>
      {excess > 0 && (
        <Text role="alert" variant="caption" tone="danger">
          {t('composer.tooLong', { count: excess })}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        <PhotoButton matchId={matchId} />
        <Input
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          value={draft}
          invalid={excess > 0}
          onChangeText={(text) => dispatch(draftChanged({ matchId, text }))}
          style={styles.input}
        />
        <IconButton
          large
          variant="filled"
          icon="arrow-up"
          label={t('composer.send')}
          disabled={!isSendable || !isOnline}
          onPress={send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 132,
    paddingVertical: 14,
    lineHeight: 21,
    borderRadius: radius.lg,
  },
});
