import {
  COFFEE_LIMITS,
  COFFEE_PROCESSES,
  printGtin,
  splitFlavours,
  type BrandSummary,
} from '@bahane/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { FormTextField, SingleChoice, Stack, TextField } from '../../design';
import { BagPreview } from '../BagPreview';
import { BarcodeHintNotice } from '../BarcodeHintNotice';
import { FlavourChips } from '../coffee/FlavourChips';
import { OriginsField } from './OriginsField';
import { RoasterField } from './RoasterField';
import type { CoffeeFieldProps } from './useCoffeeForm';

function Preview({ control, gtin }: CoffeeFieldProps & { gtin?: string }) {
  const { t } = useTranslation('catalogue');
  const [name, originIds, notes] = useWatch({ control, name: ['name', 'originIds', 'notes'] });
  const origins =
    catalogueApi.useOriginsQuery().data?.filter(({ id }) => originIds.includes(id)) ?? [];
  return (
    <BagPreview
      coffee={{ name, brand: null, origins, notes }}
      title={gtin ? printGtin(gtin) : t('form.preview')}
      message={t(gtin ? 'suggest.intro' : 'form.previewHint')}
    />
  );
}

function ProcessField({ control }: CoffeeFieldProps) {
  const { t } = useTranslation('catalogue');
  const { value, onChange } = useController({ control, name: 'process' }).field;
  return (
    <SingleChoice
      label={t('form.process')}
      options={COFFEE_PROCESSES.map((process) => ({
        value: process,
        label: t(`process.${process}`),
      }))}
      value={value}
      onChange={(process) => onChange(process === value ? null : process)}
    />
  );
}

function FlavoursField({ control }: CoffeeFieldProps) {
  const { t } = useTranslation('catalogue');
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'notes' });
  const [typed, setTyped] = useState(value.join(', '));
  // Faults of single flavours come as an array, with gaps.
  const fault = [fieldState.error].flat().find(Boolean);
  const limits = t('form.flavoursLimits', {
    most: COFFEE_LIMITS.flavours,
    ...COFFEE_LIMITS.flavour,
  });
  return (
    <Stack gap="xs">
      <TextField
        label={t('form.flavours')}
        placeholder={t('form.flavoursExample')}
        hint={t('form.flavoursHint')}
        error={fault && (fault.type === 'custom' ? fault.message : limits)}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onChange(splitFlavours(text));
        }}
      />
      <FlavourChips flavours={value} />
    </Stack>
  );
}

interface CoffeeFormFieldsProps extends CoffeeFieldProps {
  /** The code that a member is suggesting. */
  gtin?: string;
  likelyBrand?: BrandSummary | null;
  /** For a brand's own coffees. */
  withoutRoaster?: boolean;
}

export function CoffeeFormFields({
  control,
  gtin,
  likelyBrand,
  withoutRoaster,
}: CoffeeFormFieldsProps) {
  const { t } = useTranslation('catalogue');
  return (
    <Stack gap="md">
      <Preview control={control} gtin={gtin} />
      {gtin ? <BarcodeHintNotice gtin={gtin} /> : null}
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!withoutRoaster && <RoasterField control={control} likely={likelyBrand} />}
      <OriginsField control={control} />
      <ProcessField control={control} />
      <FlavoursField control={control} />
    </Stack>
  );
}
