import { MAP_ZOOM, type Position } from '@bahane/domain';
import Mapbox, { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapViewProps } from '../../core/places';

const MOVE_MS = 350;
const CREDIT_MARGIN = 8;
const LOGO_WIDTH = 96;
const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

const coordinateOf = ({ lat, lng }: Position) => [lng, lat];
const positionOf = ([lng = 0, lat = 0]: number[]): Position => ({ lat, lng });
const stopAt = ({ centre, zoom }: MapCamera) => ({
  centerCoordinate: coordinateOf(centre),
  zoomLevel: zoom,
});

function MapboxView({
  camera,
  markers,
  still,
  bottomInset = 0,
  onPress,
  onRegionChange,
}: MapViewProps) {
  const lens = useRef<Camera>(null);
  const [opening] = useState(() => stopAt(camera));
  const animationDuration = useReducedMotion() ? 0 : MOVE_MS;
  useEffect(() => {
    lens.current?.setCamera({ ...stopAt(camera), animationDuration });
  }, [camera, animationDuration]);

  const bottom = bottomInset + CREDIT_MARGIN;
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      styleURL={StyleURL.Light}
      // Android's default surface ignores rounded corners and lags behind screen transitions.
      surfaceView={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      requestDisallowInterceptTouchEvent={!still}
      logoPosition={{ bottom, left: CREDIT_MARGIN }}
      attributionPosition={{ bottom, left: LOGO_WIDTH }}
      onPress={({ geometry }) => onPress?.(positionOf(geometry.coordinates))}
      onMapIdle={({ properties: { center, zoom, bounds } }) =>
        onRegionChange?.({
          centre: positionOf(center),
          zoom,
          northEast: positionOf(bounds.ne),
          southWest: positionOf(bounds.sw),
        })
      }
    >
      <Camera
        ref={lens}
        defaultSettings={opening}
        minZoomLevel={MAP_ZOOM.country}
        maxZoomLevel={MAP_ZOOM.door}
      />
      {markers.map(({ id, position, anchor, view }) => (
        <MarkerView
          key={id}
          coordinate={coordinateOf(position)}
          anchor={ANCHORS[anchor]}
          allowOverlap
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** Mapbox draws the map and does nothing else: no search, no directions, no telemetry. */
export function mapboxView(accessToken: string) {
  void Mapbox.setAccessToken(accessToken).then(() => Mapbox.setTelemetryEnabled(false));
  return MapboxView;
}
