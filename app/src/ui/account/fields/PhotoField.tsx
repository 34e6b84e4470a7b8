import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OnboardingAnswers } from '../../../core/account';
import { selectMemberId } from '../../../core/runtime';
import { Avatar, Button, radius, Row, showToast, Stack, TasteBackdrop, Text } from '../../design';
import { useAppSelector, usePhotoUrl, usePorts } from '../../runtime';
import { useAnswer } from './profileForm';

const PHOTO_SIZE = 88;

/** What the member's card shows while it has no photo. */
function TastePicture() {
  const [methods, tasteNotes] = useWatch<OnboardingAnswers, ['methods', 'tasteNotes']>({
    name: ['methods', 'tasteNotes'],
  });
  const seed = useAppSelector(selectMemberId);
  return (
    <View style={styles.picture}>
      <TasteBackdrop methods={methods} tasteNotes={tasteNotes} seed={seed} />
    </View>
  );
}

export function PhotoField({ storedPhotoId }: { storedPhotoId?: string | null }) {
  const { t } = useTranslation('account');
  const { photoPicker } = usePorts();
  const { value, onChange } = useAnswer('photo');
  const storedUrl = usePhotoUrl(storedPhotoId, 'full');
  const url = value === undefined ? storedUrl : value && `data:image/jpeg;base64,${value}`;

  const pick = async () => {
    try {
      const photo = await photoPicker.pick();
      if (photo) onChange(photo);
    } catch {
      showToast(t('refusals.not-a-photo'), { tone: 'danger' });
    }
  };

  return (
    <Row gap="md">
      {url ? <Avatar name="" photoUrl={url} size={PHOTO_SIZE} /> : <TastePicture />}
      <Stack flex gap="xxs" align="flex-start">
        <Button
          compact
          variant="tonal"
          icon="image"
          label={t(url ? 'photo.change' : 'photo.add')}
          onPress={pick}
        />
        {url ? (
          <Button compact variant="text" label={t('photo.remove')} onPress={() => onChange(null)} />
        ) : (
          <Text tone="secondary">{t('photo.hint')}</Text>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.pill, overflow: 'hidden' },
});
