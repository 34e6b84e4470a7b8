import { BRAND_TYPES, brandFields, type Brand } from '@bahane/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { businessApi, ownBrands } from '../../../core/business';
import { FormTextField, SingleChoice } from '../../design';
import { useLive, type ScreenProps } from '../../runtime';
import { FormScreen } from '../FormScreen';
import { Unavailable } from '../Unavailable';

function BrandEditor({ brand: { id, name, type } }: { brand: Brand }) {
  const { t } = useTranslation(['business', 'catalogue']);
  const [editBrand] = businessApi.useEditBrandMutation();
  const form = useForm({ resolver: zodResolver(brandFields), defaultValues: { name, type } });
  const { value, onChange } = useController({ control: form.control, name: 'type' }).field;
  return (
    <FormScreen
      title={t('brand.title')}
      form={form}
      send={(fields) => editBrand({ ...fields, brandId: id })}
      besideField={{ 'brand-renamed': (message) => form.setError('name', { message }) }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('brand.name')}
        hint={t('brand.nameHint')}
        autoCorrect={false}
      />
      <SingleChoice
        label={t('brand.type')}
        options={BRAND_TYPES.map((one) => ({
          value: one,
          label: t(`catalogue:brand.type.${one}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </FormScreen>
  );
}

export function EditBrandScreen({ route }: ScreenProps<'EditBrand'>) {
  const brands = useLive(ownBrands);
  const brand = brands.data?.find(({ id }) => id === route.params.brandId);
  return brand ? <BrandEditor key={brand.id} brand={brand} /> : <Unavailable {...brands} />;
}
