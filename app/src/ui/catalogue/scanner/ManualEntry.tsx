import { parseBarcode, type BarcodeFault } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Card, Notice, Screen, TextField } from '../../design';
import { usePorts } from '../../runtime';
import { DigitsGuide } from '../artwork/DigitsGuide';
import { Answer } from './Answer';
import type { CameraAccess } from './useCameraAccess';
import { useLookUp } from './useLookUp';

interface ManualEntryProps {
  access: CameraAccess;
  onRetryCamera: () => unknown;
  /** Given when the member chose to type, and can go back to the camera. */
  onBack?: () => void;
}

export function ManualEntry({ access, onRetryCamera, onBack }: ManualEntryProps) {
  const { t } = useTranslation(['catalogue', 'design']);
  const { device } = usePorts();
  const [text, setText] = useState('');
  const { attempt, lookUp, dismiss } = useLookUp(() => setText(''));
  const [fault, setFault] = useState<BarcodeFault>();

  function edit(typed: string) {
    setText(typed);
    setFault(undefined);
    dismiss();
  }

  function submit() {
    const code = parseBarcode(text);
    if (!code.valid) return setFault(code.reason);
    Keyboard.dismiss();
    void lookUp(code);
  }

  return (
    <Screen
      title={t('manual.title')}
      onBack={onBack}
      footer={
        !attempt?.result && (
          <Button
            icon="search"
            label={t('manual.submit')}
            busy={Boolean(attempt)}
            onPress={submit}
          />
        )
      }
    >
      <TextField
        label={t('manual.label')}
        hint={t('manual.hint')}
        error={fault && t(`manual.fault.${fault}`)}
        value={text}
        onChangeText={edit}
        onSubmitEditing={submit}
        inputMode="numeric"
        enterKeyHint="search"
        autoComplete="off"
        autoFocus={Boolean(onBack)}
      />
      {attempt?.result ? (
        <Card>
          <Answer attempt={attempt} onRetry={lookUp} onDismiss={() => edit('')} />
        </Card>
      ) : (
        <DigitsGuide />
      )}
      {access === 'denied' && (
        <Notice
          icon="camera-off"
          message={t('camera.denied')}
          action={{ label: t('camera.settings'), onPress: () => device.openSettings() }}
        />
      )}
      {access === 'broken' && (
        <Notice
          icon="camera-off"
          message={t('camera.broken')}
          action={{ label: t('design:retry'), onPress: onRetryCamera }}
        />
      )}
    </Screen>
  );
}
