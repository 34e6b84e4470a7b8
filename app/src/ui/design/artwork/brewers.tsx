import { Circle, Path, Rect } from 'react-native-svg';
import { art, colors } from '../tokens';
import { At, Cup, Saucer, Steam } from './shapes';

const glass = { fill: art.paper, fillOpacity: 0.42 };
const glint = { stroke: art.paper, strokeOpacity: 0.55 };

/** One drawing for each brew method, on 200 × 200, standing on the line y = 190. */
export const brewers = {
  espresso: (
    <>
      <Path d="M92 86v42M108 86v42" stroke={art.coffee} />
      <Rect x={56} y={14} width={88} height={24} rx={7} fill={art.paper} />
      <Path d="M70 26h.1M82 26h.1" stroke={colors.accent} strokeWidth={7} />
      <Path d="M88 68h24v18h-7l-5-7-5 7h-7z" fill={art.steel} />
      <Path d="M130 46h16v10h-16z" fill={art.steel} />
      <Path d="m144 44 42-2a9 9 0 0 1 0 18l-42-2z" fill={art.coffee} />
      <Path d="M66 38h68v16a16 16 0 0 1-16 16H82a16 16 0 0 1-16-16z" fill={art.steel} />
      <Path d="M76 47v6q0 7 7 8" {...glint} />
      <Saucer x={100} y={180} scale={1.15} />
      <Cup x={100} y={179} scale={1.15} />
      <Path d="M92 112v18M108 112v18" stroke={art.coffee} />
    </>
  ),
  pourOver: (
    <>
      <Steam x={100} y={32} color={art.paper} />
      <Path d="M72 112h56l17 62c2 9-4 16-12 16H67c-8 0-14-7-12-16z" {...glass} />
      <Path d="M62 150h76l7 24c2 9-4 16-12 16H67c-8 0-14-7-12-16z" fill={art.coffee} />
      <Path d="M100 122c-6 9-5 14 0 14s6-5 0-14z" fill={art.coffee} stroke="none" />
      <Path d="m71 160-4 16" {...glint} />
      <Path d="M142 58c32-6 30 36-20 32l5-8c32 2 32-20 11-16z" fill={art.paper} />
      <Path d="m50 40 6 12h88l6-12z" fill={art.latte} />
      <Path d="M48 52h104l-36 52H84z" fill={art.paper} />
      <Path d="m74 62 17 33M100 62v33M126 62l-17 33" stroke={art.latte} />
      <Rect x={60} y={103} width={80} height={10} rx={5} fill={colors.accent} />
    </>
  ),
  coldBrew: (
    <>
      <Path d="M56 56h88l-9 124a11 11 0 0 1-11 10H76a11 11 0 0 1-11-10z" {...glass} />
      <Path d="m106 100 14-80 32-9 3 9-26 8-13 73z" fill={colors.accent} />
      <Path
        d="M58 84q21-7 42 0t42 0l-7 96a11 11 0 0 1-11 10H76a11 11 0 0 1-11-10z"
        fill={art.coffee}
      />
      <Path
        d="M66 158q17-9 34 0t34 0l-1 21a9 9 0 0 1-9 9H76a9 9 0 0 1-9-9z"
        fill={art.espresso}
        stroke="none"
      />
      <At x={84} y={90} tilt={-14}>
        <Rect x={-14} y={-14} width={28} height={28} rx={6} fill={art.paper} />
      </At>
      <At x={116} y={112} tilt={18}>
        <Rect x={-13} y={-13} width={26} height={26} rx={6} fill={art.crema} />
      </At>
      <At x={91} y={135} tilt={38}>
        <Rect x={-11} y={-11} width={22} height={22} rx={5} fill={art.caramel} />
      </At>
      <Path d="m73 154 2 22M120 146h.1M112 168h.1" {...glint} />
    </>
  ),
  frenchPress: (
    <>
      <Path
        d="M136 80h22a14 14 0 0 1 14 14v50a14 14 0 0 1-14 14h-22v-11h19a6 6 0 0 0 6-6V97a6 6 0 0 0-6-6h-19z"
        fill={art.coffee}
      />
      <Path d="M52 62h84v118H62V76z" {...glass} />
      <Path d="M62 110h74v70H62z" fill={art.coffee} />
      <Path d="M99 26v80" />
      <Path d="M62 104h74v10H62z" fill={art.crema} />
      <Path d="M73 124v14" {...glint} />
      <Path d="M62 80h74v10H62zM62 148h74v10H62z" fill={art.paper} />
      <Path d="M60 62c4-14 20-20 39-20s35 6 39 20z" fill={art.paper} />
      <Circle cx={99} cy={19} r={10} fill={colors.accent} />
      <Rect x={56} y={178} width={86} height={12} rx={5} fill={art.paper} />
    </>
  ),
  aeroPress: (
    <>
      <Path d="M80 20h40v52H80z" {...glass} />
      <Rect x={68} y={11} width={64} height={10} rx={5} fill={art.espresso} />
      <Path d="M74 54h52v68H74z" {...glass} />
      <Path d="M74 82h52v40H74z" fill={art.coffee} />
      <Path d="M74 70h52v12H74z" fill={art.espresso} />
      <Path d="M69 54h62" strokeWidth={6} />
      <Path d="M113 92h.1M113 102h.1M113 112h.1" stroke={art.sun} strokeWidth={6} />
      <Path d="M84 92v20" {...glint} />
      <Path d="M132 140c34-6 34 42-2 38v-9c22 3 22-24 2-20z" fill={art.paper} />
      <Path d="M66 131h68v43a16 16 0 0 1-16 16H82a16 16 0 0 1-16-16z" fill={art.paper} />
      <Path d="M66 150h68v13H66z" fill={colors.accent} />
      <Rect x={58} y={121} width={84} height={10} rx={4} fill={art.espresso} />
    </>
  ),
};
