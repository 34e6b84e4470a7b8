import { Path } from 'react-native-svg';
import { art, At, noteColors, pickFor } from '../../design';

interface Foot {
  x: number;
  y: number;
  scale?: number;
}

const FIRST_PAINT = { wall: art.forest, awning: art.amber, door: art.pine };
const PAINTS = [
  FIRST_PAINT,
  { wall: art.clay, awning: art.forest, door: art.wine },
  { wall: art.sea, awning: noteColors.fruity, door: art.night },
  { wall: art.plum, awning: art.crema, door: art.night },
  { wall: art.caramel, awning: art.sea, door: art.coffee },
  { wall: art.rose, awning: art.plum, door: art.wine },
  { wall: art.wine, awning: art.leaf, door: art.earth },
];

/** A cafe's name picks its paint, so that it looks the same everywhere. */
export const paintOf = (name: string) => pickFor(name, PAINTS) ?? FIRST_PAINT;

export function Awning({ stripes, color }: { stripes: number; color: string }) {
  return Array.from({ length: stripes }, (_, stripe) => {
    const foot = (stripe - stripes / 2) * 30;
    return (
      <Path
        key={stripe}
        d={`M${foot * 0.9} 0h27L${foot + 30} 30v4a15 13 0 0 1-30 0v-4z`}
        fill={stripe % 2 ? art.paper : color}
      />
    );
  });
}

export function Cat(place: Foot) {
  return (
    <At {...place}>
      <Path d="M8-2c16 2 20-8 14-20" strokeWidth={8} />
      <Path d="M8-2c16 2 20-8 14-20" strokeWidth={3} stroke={art.amber} />
      <Path d="M-13 0c-3-12 0-20 3-26h12c9 7 13 17 9 26z" fill={art.amber} />
      <Path d="M-16-48l7 5h9l7-5c2 7 3 11 2 15-2 10-25 10-27 0-1-4 0-8 2-15z" fill={art.amber} />
      <Path d="M-12-34h3m8 0h3M-5-10V0" strokeWidth={2} />
    </At>
  );
}

export function Plant(place: Foot) {
  return (
    <At {...place}>
      <Path
        d="M0-25c-18-8-22-24-19-36 13 6 19 20 19 36 0-18 5-32 19-38 3 16-3 30-19 38z"
        fill={art.leaf}
      />
      <Path d="M0-27c-9-16-9-36 0-50 9 14 9 34 0 50z" fill={art.leaf} />
      <Path d="M-16-27h32L11 0h-22z" fill={art.crema} />
    </At>
  );
}
