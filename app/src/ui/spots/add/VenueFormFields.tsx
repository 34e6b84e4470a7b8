import type { VenueFields } from '@bahane/domain';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, MultiChoice, useTasteOptions } from '../../design';
import { HoursField } from './HoursField';
import { PositionField } from './PositionField';

/** The inputs of a form over `venueFields`. */
export function VenueFormFields({ control }: { control: Control<VenueFields> }) {
  const { t } = useTranslation('spots');
  const methods = useController({ control, name: 'methods' });
  const hours = useController({ control, name: 'hours' });
  return (
    <>
      <PositionField control={control} />
      <FormTextField
        control={control}
        name="name"
        label={t('add.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <MultiChoice
        label={t('add.methods')}
        options={useTasteOptions().methods}
        value={methods.field.value}
        onChange={methods.field.onChange}
        error={methods.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('add.address')}
        autoCapitalize="words"
      />
      <HoursField
        initial={hours.field.value}
        onChange={hours.field.onChange}
        error={hours.fieldState.error?.message}
      />
    </>
  );
}
