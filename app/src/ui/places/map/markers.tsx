import type { Position } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  colors,
  Icon,
  mapColors,
  radius,
  size,
  Tappable,
  Text,
  withAlpha,
  type IconName,
} from '../../design';

export interface MapPin {
  id: string;
  position: Position;
  /** What a screen reader calls it. */
  label: string;
  icon?: IconName;
  /** Gold, with a star. */
  featured?: boolean;
}

type Look = Pick<MapPin, 'icon' | 'featured'>;

const lookOf = ({ icon = 'cup', featured }: Look) =>
  featured
    ? ({ fill: mapColors.featuredPin, glyph: 'star' } as const)
    : { fill: mapColors.pin, glyph: icon };

export function PinDot({ pin, onPress }: { pin: MapPin; onPress: () => void }) {
  const { fill, glyph } = lookOf(pin);
  return (
    <Tappable aria-label={pin.label} onPress={onPress} style={styles.target}>
      <View style={[styles.disc, styles.dot, { backgroundColor: fill }]}>
        <Icon name={glyph} size={16} color={colors.ink} />
      </View>
    </Tappable>
  );
}

/** The one pin that the map is about. */
export function RaisedPin(look: Look) {
  const { fill, glyph } = lookOf(look);
  return (
    <View aria-hidden style={styles.raised}>
      <Svg width={48} height={62} viewBox="0 0 48 62" style={StyleSheet.absoluteFill}>
        <Path
          d="M24 60C11 47 2 37 2 24a22 22 0 0 1 44 0c0 13-9 23-22 36z"
          fill={fill}
          stroke={mapColors.halo}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
      <Icon name={glyph} size={22} color={colors.ink} />
    </View>
  );
}

export function ClusterBubble({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation('places');
  return (
    <Tappable
      aria-label={t('map.cluster', { size: count })}
      onPress={onPress}
      style={[styles.target, styles.clusterHalo]}
    >
      <View style={[styles.disc, styles.cluster]}>
        <Text variant="label" color={mapColors.clusterText} allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </Tappable>
  );
}

export function OwnPosition() {
  const { t } = useTranslation('places');
  return (
    <View accessible role="img" aria-label={t('map.you')} style={[styles.disc, styles.ownHalo]}>
      <View style={[styles.disc, styles.dot, styles.own]} />
    </View>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const styles = StyleSheet.create({
  target: { ...round, width: size.target, height: size.target, pointerEvents: 'auto' },
  disc: { ...round, width: 34, height: 34 },
  dot: {
    borderWidth: 2.5,
    borderColor: mapColors.halo,
    boxShadow: `0 1px 4px ${withAlpha(colors.ink, 0.3)}`,
  },
  raised: { width: 48, height: 62, alignItems: 'center', paddingTop: 13, pointerEvents: 'none' },
  clusterHalo: { backgroundColor: withAlpha(mapColors.cluster, 0.22) },
  cluster: { backgroundColor: mapColors.cluster },
  ownHalo: { backgroundColor: withAlpha(mapColors.position, 0.18), pointerEvents: 'none' },
  own: { width: 18, height: 18, backgroundColor: mapColors.position },
});
