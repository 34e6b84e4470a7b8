import { MAP_ZOOM } from '@bahane/domain';
import { describe, expect, it } from 'vitest';
import { clusterPins } from './clusterPins';

const pin = (id, lat) => ({ id, position: { lat, lng: 29.03 } });
const kadikoyAt = (zoom) => ({
  zoom,
  centre: { lat: 40.99, lng: 29.03 },
  southWest: { lat: 40.9, lng: 29 },
  northEast: { lat: 41.1, lng: 29.1 },
});

describe('clusterPins', () => {
  it('groups neighbours until the zoom that it names, and leaves out what is off the map', () => {
    const clustersIn = clusterPins([pin('a', 40.99), pin('b', 40.991), pin('far', 39)]);
    const [cluster, ...others] = clustersIn(kadikoyAt(MAP_ZOOM.city));
    expect([cluster.pins.length, others]).toEqual([2, []]);
    expect(clustersIn(kadikoyAt(cluster.splitsAt)).map(({ id }) => id)).toEqual(['a', 'b']);
  });

  it('says that pins at one door never come apart', () => {
    const clustersIn = clusterPins([pin('a', 40.99), pin('b', 40.99)]);
    expect(clustersIn(kadikoyAt(MAP_ZOOM.door))).toMatchObject([{ splitsAt: null }]);
  });
});
