import { range } from 'es-toolkit/math/range';
import { Circle, Path, Rect } from 'react-native-svg';
import { art, colors } from '../tokens';
import { Bean } from './shapes';

/** What each taste note looks like, about 48 across and centred on the origin. */
export const garnishes = {
  fruity: (
    <>
      <Path d="M3-22c6-9 16-8 22-3-6 7-16 8-22 3z" fill={art.leaf} />
      <Path d="M-11 2C-9-8-4-17 3-22c4 8 7 18 8 28" />
      <Circle cx={-12} cy={11} r={11} fill={colors.danger} />
      <Circle cx={12} cy={15} r={11} fill={colors.danger} />
      <Path d="m-17 9 2-3M7 13l2-3" stroke={art.paper} />
    </>
  ),
  chocolatey: (
    <>
      <Rect x={-15} y={-24} width={30} height={46} rx={3} fill={art.cocoa} />
      <Path d="M0-24V6M-15-11h30" />
      <Path d="m-18 6 36-8v24a3 3 0 0 1-3 3h-30a3 3 0 0 1-3-3z" fill={art.paper} />
    </>
  ),
  nutty: (
    <>
      <Path d="M0-22C13-15 20-6 20 5S11 22 0 22-20 16-20 5s7-20 20-27z" fill={art.caramel} />
      <Path
        d="M-19 10q5-5 9-1 5-6 10-1 5-5 10 1 4-4 9 1C17 18 9 22 0 22s-17-4-19-12z"
        fill={art.sun}
      />
      <Path d="M-11-2q2-6 7-10" stroke={art.sun} />
    </>
  ),
  floral: (
    <>
      {range(0, 360, 72).map((angle) => (
        <Path
          key={angle}
          d="M0 0C-14-9-10-21 0-25 10-21 14-9 0 0z"
          fill={art.paper}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={6} fill={colors.gold} />
    </>
  ),
  bold: (
    <>
      <Bean x={-10} y={-7} tilt={-25} scale={1.1} />
      <Bean x={12} y={10} tilt={45} />
    </>
  ),
};
