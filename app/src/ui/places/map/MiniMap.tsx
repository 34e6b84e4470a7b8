import { MAP_ZOOM } from '@bahane/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapColors, radius } from '../../design';
import { usePorts } from '../../runtime';
import { RaisedPin, type MapPin } from './markers';

/** A still map of the streets around one pin. */
export function MiniMap({ position, ...look }: Pick<MapPin, 'position' | 'icon' | 'featured'>) {
  const { MapView } = usePorts();
  const { lat, lng } = position;
  const camera = useMemo(() => ({ centre: { lat, lng }, zoom: MAP_ZOOM.street - 1 }), [lat, lng]);
  return (
    <View style={styles.frame}>
      <MapView
        still
        camera={camera}
        markers={[{ id: 'pin', position, anchor: 'bottom', view: <RaisedPin {...look} /> }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 168,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
  },
});
