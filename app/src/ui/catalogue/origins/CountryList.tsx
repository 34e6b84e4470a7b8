import { compareTurkish, CONTINENTS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { ListRow, PagedList, Stack, Text } from '../../design';
import { useAppNavigation } from '../../runtime';
import { useOriginText } from '../useOriginText';
import { NothingYet } from './NothingYet';
import { RegionTiles } from './RegionTiles';

export function CountryList() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const text = useOriginText();
  const { data: origins, isError, refetch } = catalogueApi.useOriginsQuery();
  const countries =
    origins &&
    CONTINENTS.flatMap((continent) =>
      origins
        .filter((origin) => origin.continent === continent && !origin.region)
        .map((country) => ({
          country,
          regions: origins.filter(({ countryId, region }) => region && countryId === country.id),
        }))
        .sort(
          (a, b) =>
            b.regions.length - a.regions.length ||
            compareTurkish(text.name(a.country), text.name(b.country)),
        )
        .map((entry, at) => ({ ...entry, opensContinent: at === 0 })),
    );

  return (
    <PagedList
      items={countries}
      keyOf={({ country }) => country.id}
      failed={isError}
      onRefresh={refetch}
      gap="lg"
      empty={<NothingYet />}
      renderItem={({ country, regions, opensContinent }) => (
        <Stack gap="xxs">
          {opensContinent && (
            <Text variant="heading" role="heading" aria-level={2}>
              {t(`continent.${country.continent}`)}
            </Text>
          )}
          <ListRow
            title={text.name(country)}
            subtitle={text.taste(country)}
            onPress={() => navigation.push('Origin', { originId: country.id })}
          />
          <RegionTiles regions={regions} />
        </Stack>
      )}
    />
  );
}
