import { isSingleOrigin, printGtin, type Coffee } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '../../design';
import { useAppNavigation } from '../../runtime';

export function AboutSection({ coffee }: { coffee: Coffee }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const { brand, process, origins, gtins } = coffee;
  return (
    <Section title={t('coffee.about')}>
      <RowGroup>
        {brand && (
          <ListRow
            icon="bean"
            title={brand.name}
            subtitle={t('coffee.brandsOthers')}
            onPress={() => navigation.push('Brand', { brandId: brand.id })}
          />
        )}
        {process && (
          <ListRow
            icon="droplet"
            title={t(`process.${process}`)}
            subtitle={t(`processMeaning.${process}`)}
          />
        )}
        {origins.length > 0 && (
          <ListRow
            icon="mountain"
            title={t(isSingleOrigin(coffee) ? 'coffee.singleOrigin' : 'coffee.blend')}
          />
        )}
        <ListRow
          icon="scan"
          title={t('coffee.barcode', { count: gtins.length })}
          subtitle={gtins.map(printGtin).join('\n')}
        />
      </RowGroup>
    </Section>
  );
}
