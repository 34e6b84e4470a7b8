import { useTranslation } from 'react-i18next';
import { Button, Points, Screen, Stack, Text } from '../../design';
import { ScanHero } from '../artwork/ScanHero';

/** What a scan gives, before the phone asks for the camera. */
export function CameraRequest({ onAsk, onType }: Record<'onAsk' | 'onType', () => unknown>) {
  const { t } = useTranslation('catalogue');
  return (
    <Screen
      hero={<ScanHero />}
      footer={
        <>
          <Text variant="caption" tone="secondary" align="center">
            {t('camera.why')}
          </Text>
          <Button icon="camera" label={t('camera.ask')} onPress={onAsk} />
          <Button compact variant="text" label={t('scanner.type')} onPress={onType} />
        </>
      }
    >
      <Stack gap="md">
        <Text variant="title" role="heading">
          {t('camera.title')}
        </Text>
        <Points
          points={[
            ['heart', t('camera.gives.fit')],
            ['users', t('camera.gives.people')],
            ['mountain', t('camera.gives.story')],
          ]}
        />
      </Stack>
    </Screen>
  );
}
