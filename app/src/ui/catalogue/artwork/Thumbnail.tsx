import type { Coffee, OriginSummary } from '@bahane/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radius, space, type IconName } from '../../design';
import { Bag, plainBagOf } from './Bag';
import { Landscape } from './Landscape';

export const THUMBNAIL_SIZE = 64;
const BAG_SHARE = 0.81;

type Scenery = Pick<OriginSummary, 'id' | 'terrain'>;

/** A coffee of unknown origin stands before plain hills, in its brand's light. */
export function sceneryOf({
  id,
  brand,
  origins,
}: Pick<Coffee, 'id' | 'brand' | 'origins'>): Scenery {
  const [origin] = origins;
  return origin
    ? { id: origin.id, terrain: origin.terrain }
    : { id: brand?.id ?? id, terrain: 'forest' };
}

export function Thumbnail({
  id,
  terrain,
  size = THUMBNAIL_SIZE,
  children,
}: Scenery & { size?: number; children?: ReactNode }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Landscape id={id} terrain={terrain} />
      {children}
    </View>
  );
}

export function CoffeeThumb({ coffee }: { coffee: Coffee }) {
  return (
    <Thumbnail {...sceneryOf(coffee)}>
      <Bag coffee={coffee} height={THUMBNAIL_SIZE * BAG_SHARE} />
    </Thumbnail>
  );
}

export function BrandThumb({ name, size = THUMBNAIL_SIZE }: { name: string; size?: number }) {
  return (
    <Thumbnail id={name} terrain="forest" size={size}>
      <Bag coffee={plainBagOf(name)} height={size * BAG_SHARE} />
    </Thumbnail>
  );
}

export function IconThumbnail({ name }: { name: IconName }) {
  return (
    <View style={[styles.frame, styles.plain]}>
      <Icon name={name} size={24} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.xxs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  plain: { justifyContent: 'center', paddingBottom: 0, backgroundColor: colors.accentDeep },
});
