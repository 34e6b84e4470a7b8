import { useTranslation } from 'react-i18next';
import { Avatar, Brewer, Button, Row, showToast, Stack, Text } from '../../design';
import { usePhotoUrl, usePorts } from '../../runtime';
import { useAnswer } from './profileForm';

const PHOTO_SIZE = 88;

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
      {url ? (
        <Avatar name="" photoUrl={url} size={PHOTO_SIZE} />
      ) : (
        <Brewer method="pourOver" size={PHOTO_SIZE} />
      )}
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
