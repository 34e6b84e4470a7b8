import { includesTier } from '@bahane/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { imageUri, sendPhoto } from '../../../core/chat';
import { Button, IconButton, Sheet, showToast } from '../../design';
import { useTier } from '../../membership';
import { useAppDispatch, useAppNavigation, useIsOnline, usePorts } from '../../runtime';

export function PhotoButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation(['chat', 'refusals']);
  const { photoPicker } = usePorts();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const tier = useTier();
  const [picked, setPicked] = useState<string | null>(null);

  async function pick() {
    if (tier && !includesTier(tier, 'premium'))
      return navigation.navigate('Paywall', { reason: 'photos' });
    await photoPicker
      .pick()
      .then(setPicked, () => showToast(t('refusals:not-a-photo'), { tone: 'danger' }));
  }

  function send(photo: string) {
    setPicked(null);
    dispatch(sendPhoto(matchId, photo));
  }

  return (
    <>
      <IconButton
        large
        icon="image"
        label={t('photo.add')}
        disabled={!isOnline || !tier}
        onPress={pick}
      />
      {picked ? (
        <Sheet
          open
          title={t('photo.confirm')}
          onClose={() => setPicked(null)}
          footer={<Button label={t('photo.send')} onPress={() => send(picked)} />}
        >
          <Image
            source={imageUri('jpeg', picked)}
            contentFit="contain"
            cachePolicy="memory"
            accessibilityLabel={t('preview.photo')}
            style={styles.preview}
          />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: 280 } });
