import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { ListRow, RowGroup, Section } from '../../design';
import { useAppNavigation } from '../../runtime';

export function Roasters({ ids }: { ids: string[] }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const { data: roasters = [] } = catalogueApi.useBrandsByIdQuery(ids);
  if (roasters.length === 0) return null;
  return (
    <Section title={t('venue.roasters')}>
      <RowGroup>
        {roasters.map(({ id, name }) => (
          <ListRow
            key={id}
            icon="bean"
            title={name}
            onPress={() => navigation.navigate('Brand', { brandId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
