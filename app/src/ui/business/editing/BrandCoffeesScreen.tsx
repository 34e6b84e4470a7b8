import { printGtin, type Coffee } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../../core/business';
import { catalogueApi } from '../../../core/catalogue';
import { CoffeeRow } from '../../catalogue';
import { Button, ConfirmSheet, EmptyState, IconButton, PagedList, Screen } from '../../design';
import { pagingOf, useAppNavigation, useAttempt, type ScreenProps } from '../../runtime';

export function BrandCoffeesScreen({ route }: ScreenProps<'BrandCoffees'>) {
  const { brandId } = route.params;
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const list = catalogueApi.useCoffeesInfiniteQuery({ brandId });
  const [remove, { isLoading }] = businessApi.useRemoveBrandCoffeeMutation();
  const [removing, setRemoving] = useState<Coffee>();
  const edit = (coffeeId?: string) => navigation.navigate('EditCoffee', { brandId, coffeeId });

  return (
    <Screen
      title={t('coffees.title')}
      scroll={false}
      footer={<Button icon="plus" label={t('coffees.add')} onPress={() => edit()} />}
    >
      <PagedList
        {...pagingOf(list)}
        gap="xxs"
        items={list.data?.pages.flat()}
        keyOf={({ id }) => id}
        renderItem={(coffee) => (
          <CoffeeRow
            coffee={coffee}
            subtitle={coffee.gtins.map(printGtin).join('\n') || t('coffees.noBarcode')}
            onPress={() => edit(coffee.id)}
            trailing={
              <IconButton
                variant="plain"
                icon="trash-2"
                label={t('remove', { name: coffee.name })}
                onPress={() => setRemoving(coffee)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            scene="shelf"
            title={t('coffees.emptyTitle')}
            message={t('coffees.emptyMessage')}
          />
        }
      />
      {removing && (
        <ConfirmSheet
          open
          danger
          title={removing.name}
          message={t('coffees.removeMessage')}
          confirmLabel={t('coffees.remove')}
          busy={isLoading}
          onClose={() => setRemoving(undefined)}
          onConfirm={async () => {
            if (await attempt(remove({ brandId, coffeeId: removing.id }))) setRemoving(undefined);
          }}
        />
      )}
    </Screen>
  );
}
