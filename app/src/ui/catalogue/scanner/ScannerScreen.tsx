import { useState } from 'react';
import { Screen } from '../../design';
import { CameraRequest } from './CameraRequest';
import { LiveScanner } from './LiveScanner';
import { ManualEntry } from './ManualEntry';
import { useCameraAccess } from './useCameraAccess';

export function ScannerScreen() {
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
  return access === 'undetermined' ? (
    <CameraRequest onAsk={ask} onType={type} />
  ) : (
    <Screen>{null}</Screen>
  );
}
