import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { imageUri, sendPhoto } from '../../../core/chat';
import { Button, IconButton, Sheet, showToast } from '../../design';
import { useTier, useUpgrade } from '../../membership';
import { useAppDispatch, useIsOnline, usePorts } from '../../runtime';

export function PhotoButton({ matchId }: { matchId: string }) {
  const { t } = useTranslation(['chat', 'refusals']);
  const { photoPicker } = usePorts();
  const upgrade = useUpgrade();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const tier = useTier();
  const [picked, setPicked] = useState<string | null>(null);

  const pick = () =>
    photoPicker
      .pick()
      .then(setPicked, () => showToast(t('refusals:not-a-photo'), { tone: 'danger' }));
  const unlock = () => upgrade('photos', (isUnlocked) => isUnlocked && pick());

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
        onPress={tier === 'free' ? unlock : pick}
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
