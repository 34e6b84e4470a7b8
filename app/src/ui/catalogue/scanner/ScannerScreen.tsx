import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../../design';
import { LiveScanner } from './LiveScanner';
import { ManualEntry } from './ManualEntry';
import { useCameraAccess } from './useCameraAccess';

export function ScannerScreen() {
  const { t } = useTranslation('catalogue');
  const { access, ask, reportBroken } = useCameraAccess();
  const [isTyping, setTyping] = useState(false);
  const type = () => setTyping(true);

  if (isTyping || access === 'denied' || access === 'broken') {
    return (
      <ManualEntry
        access={access}
        onRetryCamera={ask}
        onBack={isTyping ? () => setTyping(false) : undefined}
      />
    );
  }
  if (access === 'granted') return <LiveScanner onType={type} onFailure={reportBroken} />;
  return (
    <Screen>
      {access === 'undetermined' && (
        <EmptyState
          scene="camera"
          title={t('camera.title')}
          message={t('camera.why')}
          action={{ label: t('camera.ask'), icon: 'camera', onPress: ask }}
        >
          <Button variant="text" label={t('scanner.type')} onPress={type} />
        </EmptyState>
      )}
    </Screen>
  );
}
