import type { ReactNode } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { art } from '../tokens';

export interface Place {
  x: number;
  y: number;
  scale?: number;
  /** Degrees, clockwise. */
  tilt?: number;
  mirrored?: boolean;
}

export function At({
  x,
  y,
  scale = 1,
  tilt = 0,
  mirrored,
  children,
}: Place & { children: ReactNode }) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${tilt}) scale(${mirrored ? -scale : scale} ${scale})`}
    >
      {children}
    </G>
  );
}

/** The pen that outlines every drawing. */
export function Ink({ width = 3, children }: { width?: number; children: ReactNode }) {
  return (
    <G
      fill="none"
      stroke={art.line}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {children}
    </G>
  );
}

/** A cup, placed by the middle of its foot. It is 60 wide and 44 high. */
export function Cup({
  color = art.paper,
  empty,
  ...place
}: Place & { color?: string; empty?: boolean }) {
  return (
    <At {...place}>
      <Path d="M27-35c22-5 23 26-5 26l3-7c15 0 15-14 3-12z" fill={color} />
      <Path d="M-30-42c0 24 7 37 17 42h26c10-5 17-18 17-42z" fill={color} />
      <Path
        d="M19-35c-1 16-5 27-13 33h6c9-5 15-17 16-35z"
        fill={art.line}
        opacity={0.14}
        stroke="none"
      />
      <Ellipse cy={-42} rx={30} ry={7} fill={art.paper} />
      {!empty && <Ellipse cy={-41.3} rx={23} ry={3.8} fill={art.coffee} stroke="none" />}
    </At>
  );
}

export function Saucer({ color = art.paper, ...place }: Place & { color?: string }) {
  return (
    <At {...place}>
      <Path d="M-42-1h84c-3 7-12 10-22 10h-40c-10 0-19-3-22-10z" fill={color} />
    </At>
  );
}

export function Steam({ color = art.latte, ...place }: Place & { color?: string }) {
  return (
    <At {...place}>
      <Path d="M-8 0c-7-8 6-12 0-21M8 0c-7-10 7-16 0-28" stroke={color} />
    </At>
  );
}

export function Bean(place: Place) {
  return (
    <At {...place}>
      <Ellipse rx={10} ry={14} fill={art.cocoa} />
      <Path d="M1-13c-7 9 5 16-2 26" />
    </At>
  );
}

export function Sparkle({ color = art.sun, ...place }: Place & { color?: string }) {
  return (
    <At {...place}>
      <Path d="M0-8Q1-1 8 0 1 1 0 8-1 1-8 0-1-1 0-8z" fill={color} stroke="none" />
    </At>
  );
}
