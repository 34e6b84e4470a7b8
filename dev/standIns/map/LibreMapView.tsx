import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapMarker, MapRegion, MapViewProps } from '@bahane/app/src/core/places';
import { mapColors } from '@bahane/app/src/ui/design/tokens';
import { MAP_ZOOM, type Position } from '@bahane/domain';
import { Map as LibreMap, Marker, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { mapStyle } from './mapStyle';
import { inventStreets } from './streets';

const plain = ({ lat, lng }: Position): Position => ({ lat, lng });

const regionOf = (map: LibreMap): MapRegion => ({
  centre: plain(map.getCenter().wrap()),
  zoom: map.getZoom(),
  northEast: plain(map.getBounds().getNorthEast()),
  southWest: plain(map.getBounds().getSouthWest()),
});

function HeldView({ map, position: { lat, lng }, anchor, view }: MapMarker & { map: LibreMap }) {
  const [marker] = useState(() => {
    const element = document.createElement('div');
    // MapLibre would make it a button, around the app's own.
    element.role = 'group';
    element.style.pointerEvents = 'none';
    if (anchor === 'bottom') element.style.zIndex = '1';
    return new Marker({ element, anchor });
  });
  useEffect(() => {
    marker.setLngLat([lng, lat]).addTo(map);
    return () => void marker.remove();
  }, [map, marker, lat, lng]);
  return createPortal(view, marker.getElement());
}

/** A real map of the bundled coast and districts, for a browser with no token and no network. */
export function LibreMapView({
  camera,
  markers,
  still,
  bottomInset = 0,
  ...listeners
}: MapViewProps) {
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const [opening] = useState(camera);
  const onPress = useEffectEvent((position: Position) => listeners.onPress?.(position));
  const onRest = useEffectEvent((region: MapRegion) => listeners.onRegionChange?.(region));

  useEffect(() => {
    if (!frame.current) return;
    const opened = new LibreMap({
      container: frame.current,
      style: mapStyle(),
      center: opening.centre,
      zoom: opening.zoom,
      minZoom: MAP_ZOOM.country,
      maxZoom: MAP_ZOOM.door,
      interactive: !still,
      dragRotate: false,
      attributionControl: false,
    });
    // Screenshots wait for this mark to go.
    opened.getContainer().setAttribute('data-drawing', '');
    opened.on('idle', () => opened.getContainer().removeAttribute('data-drawing'));
    const rest = () => {
      opened.getSource<GeoJSONSource>('streets')?.setData(inventStreets(regionOf(opened)));
      onRest(regionOf(opened));
    };
    opened.on('moveend', rest);
    opened.on('style.load', () => {
      setMap(opened);
      rest();
    });
    opened.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === opened.getCanvas()) onPress(plain(lngLat));
    });
    return () => opened.remove();
  }, [opening, still]);

  useEffect(() => {
    if (camera !== opening)
      map?.easeTo({ center: camera.centre, zoom: camera.zoom, duration: 300 });
  }, [map, camera, opening]);

  return (
    <>
      <div ref={frame} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      <small
        style={{
          position: 'absolute',
          left: 16,
          bottom: bottomInset + 4,
          font: '10px sans-serif',
          color: mapColors.label,
        }}
      >
        © OpenStreetMap
      </small>
      {map && markers.map((marker) => <HeldView key={marker.id} map={map} {...marker} />)}
    </>
  );
}
