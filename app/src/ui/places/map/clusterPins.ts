import { MAP_ZOOM, type Position } from '@bahane/domain';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../../core/places';

/** In points: wide enough that no two markers' touch targets overlap much. */
const CLUSTER_RADIUS = 48;

export interface Cluster<Pin> {
  id: string;
  position: Position;
  pins: Pin[];
  /** The zoom at which it comes apart. Null for a single pin, and for pins that share a door. */
  splitsAt: number | null;
}

/** Indexes the pins once, and returns how they group in any region. */
export function clusterPins<Pin extends { id: string; position: Position }>(pins: readonly Pin[]) {
  const index = new Supercluster<{ pin: Pin }, Record<never, never>>({
    radius: CLUSTER_RADIUS,
    maxZoom: MAP_ZOOM.door,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.position.lng, pin.position.lat] },
    })),
  );

  return ({ southWest, northEast, zoom }: MapRegion): Cluster<Pin>[] =>
    index
      .getClusters([southWest.lng, southWest.lat, northEast.lng, northEast.lat], Math.round(zoom))
      .map(({ properties, geometry }) => {
        if ('pin' in properties) {
          const { pin } = properties;
          return { id: pin.id, position: pin.position, pins: [pin], splitsAt: null };
        }
        const [lng = 0, lat = 0] = geometry.coordinates;
        const splitsAt = index.getClusterExpansionZoom(properties.cluster_id);
        return {
          id: `cluster ${properties.cluster_id}`,
          position: { lat, lng },
          pins: index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.pin),
          splitsAt: splitsAt > MAP_ZOOM.door ? null : splitsAt,
        };
      });
}
