import { printGtin } from '@bahane/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Card, Row, Stack, Text } from '../../design';
import { Bag } from '../artwork/Bag';
import type { CoffeeFieldProps } from './useCoffeeForm';

/** The bag takes its colours and its name as the form is filled in. */
export function BagPreview({ control, gtin }: CoffeeFieldProps & { gtin: string }) {
  const { t } = useTranslation('catalogue');
  const [name, originIds, notes] = useWatch({ control, name: ['name', 'originIds', 'notes'] });
  const origins =
    catalogueApi.useOriginsQuery().data?.filter(({ id }) => originIds.includes(id)) ?? [];
  return (
    <Card glow>
      <Row gap="md">
        <Bag coffee={{ name, brand: null, origins, notes }} height={120} />
        <Stack flex gap="xxs">
          <Text variant="subheading">{printGtin(gtin)}</Text>
          <Text tone="secondary">{t('suggest.intro')}</Text>
        </Stack>
      </Row>
    </Card>
  );
}
