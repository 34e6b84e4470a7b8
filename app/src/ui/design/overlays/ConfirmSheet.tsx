import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Stack } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { Sheet, type Closable } from './Sheet';

interface ConfirmSheetProps extends Closable {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open: close it once the work is done. */
  onConfirm: () => unknown;
  danger?: boolean;
  busy?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation('design');
  return (
    <Sheet {...sheet}>
      <Text variant="reading" tone="secondary">
        {message}
      </Text>
      <Stack gap="xs">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'filled'}
          busy={busy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? t('cancel')} variant="tonal" onPress={sheet.onClose} />
      </Stack>
    </Sheet>
  );
}
