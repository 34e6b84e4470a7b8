import type { Coffee, OriginSummary } from '@bahane/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, Icon, radius, space, type IconName } from '../../design';
import { Bag } from './Bag';
import { Landscape } from './Landscape';

export const THUMBNAIL_SIZE = 64;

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

export function Thumbnail({ id, terrain, children }: Scenery & { children?: ReactNode }) {
  return (
    <View style={styles.frame}>
      <Landscape id={id} terrain={terrain} />
      {children}
    </View>
  );
}

export function CoffeeThumb({ coffee }: { coffee: Coffee }) {
  return (
    <Thumbnail {...sceneryOf(coffee)}>
      <Bag coffee={coffee} height={52} />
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
