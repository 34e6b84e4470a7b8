import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { BrandThumb } from '../../catalogue';
import { ListRow, RowGroup, Section, SectionPending, size } from '../../design';
import { useAppNavigation } from '../../runtime';

export function Roasters({ ids }: { ids: string[] }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const roasters = catalogueApi.useBrandsByIdQuery(ids);
  if ((roasters.data ?? ids).length === 0) return null;
  return (
    <Section title={t('venue.roasters')}>
      {roasters.data ? (
        <RowGroup>
          {roasters.data.map(({ id, name }) => (
            <ListRow
              key={id}
              leading={<BrandThumb name={name} size={size.target} />}
              title={name}
              onPress={() => navigation.navigate('Brand', { brandId: id })}
            />
          ))}
        </RowGroup>
      ) : (
        <SectionPending query={roasters} rows={1} />
      )}
    </Section>
  );
}
