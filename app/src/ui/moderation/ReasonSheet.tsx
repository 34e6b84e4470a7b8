import { decisionFields } from '@bahane/domain';
import { useController, useForm } from 'react-hook-form';
import { Button, Sheet, type Closable } from '../design';
import { resolverOf } from '../runtime';
import { ReasonField, type Preset } from './ReasonField';

interface ReasonSheetProps extends Closable {
  title: string;
  hint: string;
  presets: readonly Preset[];
  confirmLabel: string;
  danger?: boolean;
  onConfirm: (reason: string) => Promise<unknown>;
}

export function ReasonSheet({
  hint,
  presets,
  confirmLabel,
  danger,
  onConfirm,
  ...sheet
}: ReasonSheetProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: resolverOf(decisionFields),
    defaultValues: { reason: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const confirm = handleSubmit((fields) => onConfirm(fields.reason));
  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'filled'}
          busy={formState.isSubmitting}
          onPress={() => confirm()}
        />
      }
    >
      <ReasonField reason={reason} hint={hint} presets={presets} />
    </Sheet>
  );
}
