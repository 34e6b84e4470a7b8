import type { Position } from '@bahane/domain';
import type { ComponentType, ReactElement } from 'react';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export interface Locator {
  permission(): Promise<LocationPermission>;
  /** Shows the system's question, if the system still allows one. */
  ask(): Promise<LocationPermission>;
  /** It may fail, or never answer. */
  position(): Promise<Position>;
}

export interface MapCamera {
  centre: Position;
  zoom: number;
}

export interface MapRegion extends MapCamera {
  northEast: Position;
  southWest: Position;
}

/** One of the app's own views, held to a position by its centre or its foot. */
export interface MapMarker {
  id: string;
  position: Position;
  anchor: 'center' | 'bottom';
  view: ReactElement;
}

export interface MapViewProps {
  /** The map opens here, and moves whenever it is given another. */
  camera: MapCamera;
  markers: MapMarker[];
  /** A still picture that takes no touches. */
  still?: boolean;
  /** How much of the map's foot is covered. Its credit stays above that. */
  bottomInset?: number;
  onPress?: (position: Position) => void;
  /** Called once the map has opened, and whenever it comes to rest. */
  onRegionChange?: (region: MapRegion) => void;
}

declare module '../runtime/ports' {
  interface Ports {
    locator: Locator;
    MapView: ComponentType<MapViewProps>;
  }
}
