import { type Brand } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { businessApi, ownBrands } from '../../../core/business';
import { BrandFormFields, useBrandForm } from '../../catalogue';
import { useLive, type ScreenProps } from '../../runtime';
import { FormScreen } from '../FormScreen';
import { Unavailable } from '../Unavailable';

function BrandEditor({ brand }: { brand: Brand }) {
  const { t } = useTranslation('business');
  const [editBrand] = businessApi.useEditBrandMutation();
  const form = useBrandForm(brand);
  return (
    <FormScreen
      title={t('brand.title')}
      form={form}
      send={(fields) => editBrand({ ...fields, brandId: brand.id })}
      besideField={{ 'brand-renamed': (message) => form.setError('name', { message }) }}
    >
      <BrandFormFields control={form.control} nameHint={t('brand.nameHint')} />
    </FormScreen>
  );
}

export function EditBrandScreen({ route }: ScreenProps<'EditBrand'>) {
  const brands = useLive(ownBrands);
  const brand = brands.data?.find(({ id }) => id === route.params.brandId);
  return brand ? <BrandEditor key={brand.id} brand={brand} /> : <Unavailable {...brands} />;
}
