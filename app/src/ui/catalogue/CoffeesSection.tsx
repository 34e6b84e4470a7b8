import { useTranslation } from 'react-i18next';
import { catalogueApi, type CoffeeList } from '../../core/catalogue';
import { Button, Notice, Section, SectionPending, Stack, useOffline } from '../design';
import { dotted } from '../runtime';
import { CoffeeRow } from './rows';
import { useScanAction } from './ScanButton';
import { useOriginText } from './useOriginText';

const NOTES_IN_A_ROW = 3;

/** The coffees of a brand or an origin, as one section of its page. */
export function CoffeesSection({
  title,
  list,
}: {
  title: string;
  list: Exclude<CoffeeList, string>;
}) {
  const { t } = useTranslation('catalogue');
  const text = useOriginText();
  const offline = useOffline();
  const scan = useScanAction();
  const query = catalogueApi.useCoffeesInfiniteQuery(list);
  const coffees = query.data?.pages.flat();

  return (
    <Section title={title}>
      {!coffees && <SectionPending query={query} />}
      {coffees?.length === 0 && (
        <Notice icon="bag" message={t('section.noCoffees')} action={scan} />
      )}
      <Stack>
        {coffees?.map((coffee) => (
          <CoffeeRow
            key={coffee.id}
            coffee={coffee}
            subtitle={dotted(
              'brandId' in list ? text.countries(coffee) : coffee.brand?.name,
              coffee.notes.slice(0, NOTES_IN_A_ROW).join(', '),
            )}
          />
        ))}
      </Stack>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t('section.more')}
          busy={query.isFetchingNextPage}
          disabled={offline}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
