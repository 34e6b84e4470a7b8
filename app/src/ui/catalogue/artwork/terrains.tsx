import type { Terrain } from '@bahane/domain';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { art, At } from '../../design';

export type Palette = Record<'sky' | 'horizon' | 'far' | 'middle' | 'near', string>;

/** On a canvas 400 wide and 280 high. */
interface TerrainDrawing {
  /** The skyline, from the left edge to the right. */
  far: string;
  middle: string;
  /** Drawn between the two, and in front of both. */
  behind?: (palette: Palette) => ReactNode;
  inFront?: (palette: Palette) => ReactNode;
}

type Spot = [x: number, y: number, scale: number];

const ACACIA =
  'M-2 0l1-20-15-14h3l13 10 12-10h3L2-20 3 0zM-36-33c4-9 20-8 26-12 10-4 20 0 26 3 10 0 18 3 20 9z';
const PINE = 'M-2 0v-8h-12l9-14h-6l8-13h-4l7-14 7 14H3l8 13H5l9 14H2v8z';
const SHADE_TREE = 'M-2 0v-16c-20 2-24-16-12-21-2-16 24-19 27-3 14 4 10 26-11 24V0z';
const PALM =
  'M-3 0c6-16 7-32 4-47-9 0-17 5-22 13 0-10 7-16 16-17-7-3-15-2-21 1 6-8 17-9 26-4-2-6-6-10-11-12 8 0 14 5 16 11 6-7 16-9 24-4-7 0-13 2-18 6 10 1 16 8 17 17-6-7-13-11-21-11 4 15 3 31-2 47z';
const TOWER_HOUSES =
  'M-22 6v-22h11v-9h12v-11h11v20h10V6zM-7-20v4h3v-4zM5-31v4h3v-4zM5-22v4h3v-4zM-18-11v4h3v-4z';

const scatter = (shape: string, fill: string, spots: Spot[]) =>
  spots.map(([x, y, scale]) => (
    <At key={x} x={x} y={y} scale={scale}>
      <Path d={shape} fill={fill} />
    </At>
  ));

const strokes = (d: string, color: string, width: number, opacity: number) => (
  <Path
    d={d}
    fill="none"
    stroke={color}
    strokeWidth={width}
    strokeLinecap="round"
    opacity={opacity}
  />
);

export const TERRAIN_DRAWINGS: Record<Terrain, TerrainDrawing> = {
  highland: {
    far: 'M0 168l22-6 20-32h62l16 26 38 10 34-18h50l30 26 34-4 18-22h46l30 24',
    middle: 'M0 214c50-34 110-30 170-6s150-30 230-8',
    behind: ({ middle }) => (
      <Path
        d="M104 130l16 26 38 10-20 50H84l14-52zM370 148l30 24v40h-46l12-38z"
        fill={middle}
        opacity={0.35}
      />
    ),
    inFront: ({ near }) =>
      scatter(SHADE_TREE, near, [
        [44, 226, 0.9],
        [78, 216, 0.55],
        [322, 218, 0.6],
        [356, 230, 1],
      ]),
  },
  peaks: {
    far: 'M0 172l28-30 14 10 38-58 44 66 30-22 44 34 50-52 34 44 50-50 38 44 30-14',
    middle: 'M0 200l46-18 70 40 70-24 60 22 84-40 70 34',
    behind: ({ middle }) => (
      <>
        <Path
          d="M80 94l44 66 20 60H92l-18-56 12-30zM332 114l38 44 10 60h-44l-12-44 12-28z"
          fill={middle}
          opacity={0.35}
        />
        <Path
          d="M80 94l19 28-12-5-7 9-7-10-10 4zM332 114l15 17-10-2-6 7-5-7-10 1z"
          fill={art.paper}
          opacity={0.9}
        />
      </>
    ),
    inFront: ({ near }) =>
      scatter(PINE, near, [
        [30, 240, 0.9],
        [54, 244, 0.65],
        [362, 244, 0.8],
      ]),
  },
  volcano: {
    far: 'M0 186c34-14 58-50 74-78l10 4 12-4c18 36 48 70 100 84 44 0 84-16 116-46h14c20 24 44 38 74 44',
    middle: 'M0 222c70-26 130-8 200-6s130-24 200-4',
    behind: ({ middle }) => (
      <>
        <Path
          d="M96 108c18 36 48 70 100 84l-6 30h-78c4-40-14-70-22-112z"
          fill={middle}
          opacity={0.35}
        />
        <G fill={art.paper} opacity={0.4}>
          <Circle cx={87} cy={97} r={7} />
          <Circle cx={98} cy={84} r={11} />
          <Ellipse cx={122} cy={72} rx={22} ry={12} />
        </G>
      </>
    ),
    inFront: ({ near }) =>
      scatter(SHADE_TREE, near, [
        [330, 236, 0.8],
        [362, 232, 0.55],
      ]),
  },
  lake: {
    far: 'M0 150c24-10 40-34 62-34s50 48 90 62 70-22 104-18 36 12 60-4 50-20 84 6',
    middle: 'M0 206c30-4 60 18 84 44h220c30-24 60-36 96-38',
    behind: ({ horizon, far }) => (
      <>
        <Path d="M0 192h400v88H0z" fill={horizon} />
        <Path d="M0 192h170c-40 4-70 28-108 28S20 204 0 202z" fill={far} opacity={0.35} />
        {strokes('M286 201h56M298 211h32M170 222h46M112 234h34M250 232h24', art.paper, 2.5, 0.7)}
      </>
    ),
    inFront: ({ near }) =>
      scatter(SHADE_TREE, near, [
        [26, 232, 0.9],
        [374, 238, 0.7],
      ]),
  },
  forest: {
    far: 'M0 160c30-34 70-44 108-16s70 34 110 14 60 18 100 8 52-32 82-24',
    middle: 'M0 204c60-22 120 10 200 10s140-34 200-14',
    behind: () => strokes('M14 172h92M60 184h110M280 180h104', art.paper, 7, 0.22),
    inFront: ({ middle, near }) => (
      <>
        {scatter(SHADE_TREE, middle, [
          [16, 208, 0.8],
          [92, 210, 0.7],
          [126, 218, 0.8],
          [196, 224, 0.7],
          [282, 214, 0.7],
          [340, 204, 0.7],
        ])}
        {scatter(SHADE_TREE, near, [
          [48, 250, 1.7],
          [96, 250, 1],
          [312, 250, 1.1],
          [366, 252, 1.6],
        ])}
      </>
    ),
  },
  savanna: {
    far: 'M0 190c30-6 50-40 72-48h40c24 14 50 44 100 50s130-14 188-2',
    middle: 'M0 212c120-12 280-10 400 2',
    behind: () => (
      <Path d="M72 142h40l16 12-18-3-10 7-10-7-12 5-5-5-14 1z" fill={art.paper} opacity={0.5} />
    ),
    inFront: ({ near }) =>
      scatter(ACACIA, near, [
        [56, 228, 0.85],
        [170, 216, 0.4],
        [330, 244, 1.6],
      ]),
  },
  terraces: {
    far: 'M0 176c26-12 36-44 66-44s48 40 92 44 60-20 96-14 50 22 80 6 40-18 66-12',
    middle: 'M0 196c70-26 130 4 190 24 70-14 130-50 210-34',
    behind: ({ middle }) => scatter(TOWER_HOUSES, middle, [[66, 132, 0.9]]),
    inFront: ({ horizon }) =>
      strokes(
        'M0 208c60-22 110-2 160 16M0 221c50-17 90-4 130 10M0 234c40-12 70-6 100 4M400 199c-70-14-120 12-180 27M400 212c-56-10-96 6-146 21M400 225c-40-7-70 2-110 14',
        horizon,
        2,
        0.4,
      ),
  },
  island: {
    far: 'M0 190c30-10 52-58 80-60s44 46 84 56l40 12h60c20-4 26-16 42-16s24 12 44 16h50',
    middle: 'M0 224c60-12 100 8 150 28h110c50-16 90-30 140-26',
    behind: ({ sky }) => (
      <>
        <Path d="M0 197h400v83H0z" fill={sky} />
        {strokes('M280 206h66M296 215h34M150 216h40M196 232h50', art.sun, 2.5, 0.6)}
      </>
    ),
    inFront: ({ near }) =>
      scatter(PALM, near, [
        [36, 244, 1.3],
        [366, 248, 1.6],
      ]),
  },
};

/** Closes a skyline into a shape that reaches the bottom of the canvas. */
export const filledBelow = (skyline: string) => `${skyline}V280H0z`;
