import { mapColors } from '@bahane/app/src/ui/design/tokens';
import { CITIES, districtsOf, type Position } from '@bahane/domain';
import { decode } from '@googlemaps/polyline-codec';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import sea from './sea.json';
import { AVENUES_FROM_ZOOM, STREETS_FROM_ZOOM } from './streets';

const DISTRICTS_FROM_ZOOM = 8.5;

/** In degrees: about 200 m. */
const WIDEST_CUT = 0.002;

const isNearIstanbul = (x: number, y: number) => Math.hypot(x - 29, y - 41) < 0.6;

/** Cuts the corners off İstanbul's coast, which has only a point or two per kilometre. */
function rounded(ring: [number, number][]): [number, number][] {
  const cuts = ring.slice(1).flatMap(([x, y], index): [number, number][] => {
    if (!isNearIstanbul(x, y)) return [[x, y]];
    const [fromX, fromY] = ring[index] ?? [x, y];
    const share = Math.min(0.25, WIDEST_CUT / Math.hypot(x - fromX, y - fromY));
    return [share, 1 - share].map((along): [number, number] => [
      fromX + (x - fromX) * along,
      fromY + (y - fromY) * along,
    ]);
  });
  return [...cuts, ...cuts.slice(0, 1)];
}

const named = (places: { name: string; position: Position }[]): GeoJSONSourceSpecification => ({
  type: 'geojson',
  data: {
    type: 'FeatureCollection',
    features: places.map(({ name, position: { lat, lng } }) => ({
      type: 'Feature',
      properties: { name },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  },
});

const roads = (kind: string, fromZoom: number, widest: number): LayerSpecification => ({
  id: kind,
  type: 'line',
  source: 'streets',
  filter: ['==', ['get', 'kind'], kind],
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint: {
    'line-color': mapColors.road,
    'line-width': ['interpolate', ['exponential', 1.4], ['zoom'], fromZoom, 0.7, 18, widest],
    'line-opacity': ['interpolate', ['linear'], ['zoom'], fromZoom, 0.35, fromZoom + 2, 1],
  },
});

const labels = (source: string, minzoom: number, maxzoom: number): LayerSpecification => ({
  id: source,
  type: 'symbol',
  source,
  minzoom,
  maxzoom,
  layout: {
    'text-field': ['get', 'name'],
    'text-font': ['Inter', 'sans-serif'],
    'text-size': 13,
    'text-letter-spacing': 0.04,
  },
  paint: {
    'text-color': mapColors.label,
    'text-halo-color': mapColors.land,
    'text-halo-width': 1.5,
  },
});

export const mapStyle = (): StyleSpecification => ({
  version: 8,
  sources: {
    sea: {
      type: 'geojson',
      data: {
        type: 'MultiPolygon',
        coordinates: sea.polygons.map((rings) =>
          rings.map((ring) => rounded(rounded(decode(ring, sea.decimals)))),
        ),
      },
    },
    streets: named([]),
    cities: named(CITIES.map(({ name, centre }) => ({ name, position: centre }))),
    districts: named(CITIES.flatMap(({ id }) => districtsOf(id))),
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': mapColors.land } },
    {
      id: 'park',
      type: 'fill',
      source: 'streets',
      filter: ['==', ['get', 'kind'], 'park'],
      paint: { 'fill-color': mapColors.park },
    },
    roads('street', STREETS_FROM_ZOOM, 14),
    roads('avenue', AVENUES_FROM_ZOOM, 28),
    { id: 'sea', type: 'fill', source: 'sea', paint: { 'fill-color': mapColors.water } },
    labels('cities', 0, DISTRICTS_FROM_ZOOM),
    labels('districts', DISTRICTS_FROM_ZOOM, 24),
  ],
});
