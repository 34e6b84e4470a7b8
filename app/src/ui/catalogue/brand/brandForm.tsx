import { BRAND_TYPES, brandFields, type BrandFields } from '@bahane/domain';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SingleChoice } from '../../design';
import { resolverOf } from '../../runtime';
import { plainBagOf } from '../artwork/Bag';
import { BagPreview } from '../BagPreview';

const resolver = resolverOf(brandFields);

export const useBrandForm = ({ name, type }: BrandFields) =>
  useForm<BrandFields>({ resolver, defaultValues: { name, type } });

interface BrandFormFieldsProps {
  control: Control<BrandFields>;
  /** What a change of name does. */
  nameHint: string;
}

export function BrandFormFields({ control, nameHint }: BrandFormFieldsProps) {
  const { t } = useTranslation('catalogue');
  const { value, onChange } = useController({ control, name: 'type' }).field;
  const name = useWatch({ control, name: 'name' });
  const options = BRAND_TYPES.map((type) => ({ value: type, label: t(`brand.type.${type}`) }));
  return (
    <>
      <BagPreview coffee={plainBagOf(name)} title={name} message={t(`brand.type.${value}`)} />
      <FormTextField
        control={control}
        name="name"
        label={t('brand.name')}
        hint={nameHint}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SingleChoice label={t('brand.kind')} options={options} value={value} onChange={onChange} />
    </>
  );
}
