import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Badge, IconButton, Screen, Stack, Text, useSheet } from '../../design';
import { useSlots, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { BrandHero } from '../artwork/heroes';
import { CoffeesSection } from '../CoffeesSection';
import { Missing } from '../Missing';
import { CafesSection } from './CafesSection';

export function BrandScreen({ route }: ScreenProps<'Brand'>) {
  const { brandId } = route.params;
  const { t } = useTranslation('catalogue');
  const menu = useSheet();
  const { PageOwnership } = useSlots();
  const query = catalogueApi.useBrandsByIdQuery([brandId]);
  const coffees = catalogueApi.useCoffeesInfiniteQuery({ brandId });
  const brand = query.data?.[0];
  if (!brand) return <Missing query={query} />;

  return (
    <Screen
      title={brand.name}
      hero={<BrandHero name={brand.name} coffees={coffees.data?.pages[0]} />}
      actions={<IconButton icon="more-horizontal" label={t('more')} onPress={menu.show} />}
      onRefresh={() => Promise.all([query.refetch(), coffees.refetch()])}
    >
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {brand.name}
        </Text>
        <Badge icon="bean" tone="accent" label={t(`brand.type.${brand.type}`)} />
      </Stack>
      <CoffeesSection title={t('brand.coffees')} list={{ brandId }} />
      <CafesSection brandId={brandId} />
      <PageOwnership kind="brand" id={brandId} ownerId={brand.ownerId} />
      <SafetyMenu {...menu} title={brand.name} target={{ type: 'brand', id: brandId }} />
    </Screen>
  );
}
