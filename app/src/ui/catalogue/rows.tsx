import type { Brand, Coffee, OriginSummary } from '@bahane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../design';
import { dotted, useAppNavigation } from '../runtime';
import { BrandThumb, CoffeeThumb, Thumbnail } from './artwork/Thumbnail';
import { useOriginText } from './useOriginText';

interface CoffeeRowProps {
  coffee: Coffee;
  /** Replaces the roaster and the countries. */
  subtitle?: string;
  trailing?: ReactNode;
  /** Replaces opening the coffee's page. */
  onPress?: () => void;
}

export function CoffeeRow({ coffee, subtitle, trailing, onPress }: CoffeeRowProps) {
  const navigation = useAppNavigation();
  const text = useOriginText();
  return (
    <ListRow
      title={coffee.name}
      subtitle={subtitle ?? dotted(coffee.brand?.name, text.countries(coffee))}
      leading={<CoffeeThumb coffee={coffee} />}
      trailing={trailing}
      onPress={onPress ?? (() => navigation.push('Coffee', { coffeeId: coffee.id }))}
    />
  );
}

export function OriginRow({ origin }: { origin: OriginSummary }) {
  const navigation = useAppNavigation();
  const text = useOriginText();
  return (
    <ListRow
      title={text.name(origin)}
      subtitle={dotted(text.parent(origin), text.taste(origin))}
      leading={<Thumbnail id={origin.id} terrain={origin.terrain} />}
      onPress={() => navigation.push('Origin', { originId: origin.id })}
    />
  );
}

export function BrandRow({ brand, onPress }: { brand: Brand; onPress?: () => void }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={brand.name}
      subtitle={t(`brand.type.${brand.type}`)}
      leading={<BrandThumb name={brand.name} />}
      onPress={onPress ?? (() => navigation.push('Brand', { brandId: brand.id }))}
    />
  );
}
