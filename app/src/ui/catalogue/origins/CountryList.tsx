import { compareTurkish, CONTINENTS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Icon, PagedList, Row, size, Stack, Tappable, Text } from '../../design';
import { useAppNavigation, useSlots } from '../../runtime';
import { useOriginText } from '../useOriginText';
import { NothingYet } from './NothingYet';
import { RegionTiles } from './RegionTiles';

export function CountryList() {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const text = useOriginText();
  const { AdBanner } = useSlots();
  const { data: origins, isError, refetch } = catalogueApi.useOriginsQuery();
  const countries =
    origins &&
    CONTINENTS.flatMap((continent) =>
      origins
        .filter((origin) => origin.continent === continent && !origin.region)
        .map((country) => ({
          id: country.id,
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
      keyOf={({ id }) => id}
      failed={isError}
      onRefresh={refetch}
      gap="md"
      empty={<NothingYet />}
      renderItem={({ country, regions, opensContinent }, row) => (
        <Stack>
          {opensContinent && (
            <Text variant="label" tone="accent" role="heading" aria-level={2}>
              {t(`continent.${country.continent}`)}
            </Text>
          )}
          <Tappable onPress={() => navigation.push('Origin', { originId: country.id })}>
            <Row gap="xxs" style={{ minHeight: size.target }}>
              <Text variant="heading" flex>
                {text.name(country)}
              </Text>
              <Text tone="secondary">{t('origins.story')}</Text>
              <Icon name="chevron-right" size={18} tone="secondary" />
            </Row>
          </Tappable>
          <RegionTiles regions={regions} />
          <AdBanner list="origins" row={row} rows={countries} />
        </Stack>
      )}
    />
  );
}
