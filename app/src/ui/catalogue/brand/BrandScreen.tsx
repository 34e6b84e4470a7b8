import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Badge, IconButton, Screen, Stack, Text, useSheet } from '../../design';
import { useSlots, type ScreenProps } from '../../runtime';
import { SafetyMenu } from '../../safety';
import { Bag } from '../artwork/Bag';
import { Hero } from '../artwork/Hero';
import { CoffeesSection } from '../CoffeesSection';
import { Missing } from '../Missing';
import { CafesSection } from './CafesSection';

/** The first coffee stands in the middle. */
const LINE_UP = [
  { at: 1, height: 132 },
  { at: 0, height: 172 },
  { at: 2, height: 132 },
];

export function BrandScreen({ route }: ScreenProps<'Brand'>) {
  const { brandId } = route.params;
  const { t } = useTranslation('catalogue');
  const menu = useSheet();
  const { PageOwnership } = useSlots();
  const query = catalogueApi.useBrandsByIdQuery([brandId]);
  const coffees = catalogueApi.useCoffeesInfiniteQuery({ brandId });
  const brand = query.data?.[0];
  if (!brand) return <Missing query={query} />;

  const bags = LINE_UP.map(({ at, height }) => {
    const coffee = coffees.data?.pages[0]?.[at];
    return coffee && <Bag key={at} coffee={coffee} height={height} />;
  });
  return (
    <Screen
      hero={
        <Hero id={brandId} terrain="forest">
          {bags}
        </Hero>
      }
      actions={<IconButton icon="more-horizontal" label={t('more')} onPress={menu.show} />}
      onRefresh={() => Promise.all([query.refetch(), coffees.refetch()])}
    >
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {brand.name}
        </Text>
        <Badge icon="bean" tone="accent" label={t(`brand.type.${brand.type}`)} />
      </Stack>
      <CafesSection brandId={brandId} />
      <CoffeesSection title={t('brand.coffees')} list={{ brandId }} />
      <PageOwnership kind="brand" id={brandId} ownerId={brand.ownerId} />
      <SafetyMenu {...menu} title={brand.name} target={{ type: 'brand', id: brandId }} />
    </Screen>
  );
}
