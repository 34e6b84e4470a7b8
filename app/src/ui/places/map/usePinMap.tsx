import { MAP_ZOOM, type Position } from '@bahane/domain';
import { useMemo, useState } from 'react';
import {
  selectDevicePosition,
  type MapCamera,
  type MapMarker,
  type MapRegion,
} from '../../../core/places';
import { useHaptics } from '../../design';
import { useAppSelector } from '../../runtime';
import { clusterPins, type Cluster } from './clusterPins';
import { ClusterBubble, OwnPosition, PinDot, RaisedPin, type MapPin } from './markers';
import { useMapCamera } from './useMapCamera';

/** A chosen pin rests this share of the map's height above the middle, clear of its preview. */
const PREVIEW_LIFT = 0.1;

export interface PinMapOptions {
  /** Keep the array's identity between renders: each new one is indexed afresh. */
  pins: readonly MapPin[];
  /** It need not be among the pins. */
  selected?: MapPin | null;
  onSelect: (pin: MapPin | null) => void;
  /** Moves the map whenever it is a new object. */
  focus?: MapCamera;
}

export function usePinMap({ pins, selected, onSelect, focus }: PinMapOptions) {
  const haptics = useHaptics();
  const ownPosition = useAppSelector(selectDevicePosition);
  const { camera, moveTo } = useMapCamera(focus);
  const [region, setRegion] = useState<MapRegion>();
  const clustersIn = useMemo(() => clusterPins(pins), [pins]);

  const open = (
    { position, pins: members, splitsAt }: Cluster<MapPin>,
    { northEast, southWest, zoom }: MapRegion,
  ) => {
    haptics.play('select');
    if (splitsAt !== null) return moveTo(position, splitsAt);
    // Pins that share a door never come apart, so each press shows the next.
    const next = members.findIndex(({ id }) => id === selected?.id) + 1;
    onSelect(members[next % members.length] ?? null);
    moveTo(
      { ...position, lat: position.lat - (northEast.lat - southWest.lat) * PREVIEW_LIFT },
      zoom,
    );
  };

  const markersIn = (shown: MapRegion) =>
    clustersIn(shown)
      .filter(({ id }) => id !== selected?.id)
      .map((cluster): MapMarker => {
        const {
          id,
          position,
          pins: [pin, ...others],
        } = cluster;
        const onPress = () => open(cluster, shown);
        const view =
          pin && others.length === 0 ? (
            <PinDot pin={pin} onPress={onPress} />
          ) : (
            <ClusterBubble count={cluster.pins.length} onPress={onPress} />
          );
        return { id, position, anchor: 'center', view };
      });

  const markers = region ? markersIn(region) : [];
  if (ownPosition) {
    markers.unshift({ id: 'own', position: ownPosition, anchor: 'center', view: <OwnPosition /> });
  }
  if (selected) {
    const { id, position } = selected;
    markers.push({
      id: `selected ${id}`,
      position,
      anchor: 'bottom',
      view: <RaisedPin {...selected} />,
    });
  }

  return {
    camera,
    markers,
    setRegion,
    showStreet: (position: Position) => moveTo(position, MAP_ZOOM.street),
  };
}
