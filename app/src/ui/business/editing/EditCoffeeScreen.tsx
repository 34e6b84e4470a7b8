import { fieldsOfCoffee, type Coffee, type CoffeeFields } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../../core/business';
import { catalogueApi } from '../../../core/catalogue';
import { BLANK_COFFEE, CoffeeFormFields, useCoffeeForm } from '../../catalogue';
import { usePorts, type ScreenProps } from '../../runtime';
import { FormScreen } from '../FormScreen';
import { Unavailable } from '../Unavailable';
import { BarcodesField } from './BarcodesField';
import { useBarcodes } from './useBarcodes';

function CoffeeEditor({ brandId, coffee }: { brandId: string; coffee?: Coffee }) {
  const { t } = useTranslation('business');
  const { device } = usePorts();
  const [coffeeId] = useState(() => coffee?.id ?? device.newId());
  const [saveCoffee] = businessApi.useSaveBrandCoffeeMutation();
  const form = useCoffeeForm(coffee ? fieldsOfCoffee(coffee) : BLANK_COFFEE);
  const barcodes = useBarcodes(coffee?.gtins ?? []);

  function send(fields: CoffeeFields) {
    const gtins = barcodes.settle();
    return gtins && saveCoffee({ ...fields, gtins, brandId, coffeeId });
  }

  return (
    <FormScreen
      title={t(coffee ? 'coffees.edit' : 'coffees.add')}
      form={form}
      alsoDirty={barcodes.isDirty}
      send={send}
      besideField={{ 'barcode-taken': barcodes.setError, 'barcode-suggested': barcodes.setError }}
    >
      <CoffeeFormFields control={form.control} withoutRoaster />
      <BarcodesField {...barcodes} />
    </FormScreen>
  );
}

function ListedCoffee({ brandId, coffeeId }: { brandId: string; coffeeId: string }) {
  const { data, isError, refetch } = catalogueApi.useCoffeeQuery(coffeeId);
  if (!data) return <Unavailable data={data} isError={isError} refetch={refetch} />;
  return <CoffeeEditor brandId={brandId} coffee={data} />;
}

export function EditCoffeeScreen({ route }: ScreenProps<'EditCoffee'>) {
  const { brandId, coffeeId } = route.params;
  if (!coffeeId) return <CoffeeEditor brandId={brandId} />;
  return <ListedCoffee key={coffeeId} brandId={brandId} coffeeId={coffeeId} />;
}
