import { DECISION_REASON_LENGTH, type Language } from '@bahane/domain';
import type { ControllerFieldState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, Row, space, Stack, TextField } from '../design';
import type { en } from './strings/en';

export type Preset = keyof (typeof en)['preset'];

interface ReasonFieldProps {
  reason: {
    field: { value: string; onChange: (text: string) => void };
    fieldState: ControllerFieldState;
  };
  hint: string;
  presets: readonly Preset[];
  /** The reader's language, in which a preset is written out. */
  language?: Language;
}

export function ReasonField({
  reason: { field, fieldState },
  hint,
  presets,
  language,
}: ReasonFieldProps) {
  const { t } = useTranslation('moderation');
  return (
    <Stack gap="xxs">
      <TextField
        multiline
        label={t('reason.label')}
        hint={hint}
        limit={DECISION_REASON_LENGTH.max}
        value={field.value}
        onChangeText={field.onChange}
        error={fieldState.error?.message}
      />
      <Row wrap role="group" aria-label={t('reason.presets')} style={{ columnGap: space.xs }}>
        {presets.map((preset) => (
          <Chip
            key={preset}
            label={t(`preset.${preset}.label`)}
            onPress={() => field.onChange(t(`preset.${preset}.text`, { lng: language }))}
          />
        ))}
      </Row>
    </Stack>
  );
}
