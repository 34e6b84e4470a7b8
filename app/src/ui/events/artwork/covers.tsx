import { Circle, G, Path, Rect } from 'react-native-svg';
import { art, At, Bean, colors, Cup, noteColors, Saucer, Sparkle, Steam } from '../../design';

const flat = { stroke: 'none' };

const BOWLS = [
  [166, 88, art.espresso],
  [240, 110, art.coffee],
  [182, 166, art.caramel],
  [92, 130, art.cocoa],
  [262, 188, art.espresso],
  [318, 126, art.caramel],
  [104, 210, art.coffee],
  [22, 176, art.caramel],
  [352, 204, art.cocoa],
] as const;

const FLAG_COLORS = Object.values(noteColors);

function Bunting({ y, sag }: { y: number; sag: number }) {
  const flags = [...FLAG_COLORS, ...FLAG_COLORS, ...FLAG_COLORS];
  return (
    <>
      <Path d={`M0 ${y}Q200 ${y + 2 * sag} 400 ${y}`} stroke={art.latte} strokeWidth={1.5} />
      {flags.map((color, index) => {
        const share = (index + 0.5) / flags.length;
        return (
          <At
            key={share}
            x={400 * share}
            y={y + 4 * sag * share * (1 - share)}
            tilt={(0.5 - share) * sag}
          >
            <Path d="M-10 0h20L0 21z" fill={color} {...flat} />
          </At>
        );
      })}
    </>
  );
}

function Stall({ x, scale, color }: { x: number; scale: number; color: string }) {
  return (
    <At x={x} y={204} scale={scale}>
      <Rect x={-46} y={-76} width={92} height={50} fill={art.sun} />
      <Cup x={-3} y={-31} scale={0.55} color={color} />
      <Rect x={-52} y={-30} width={104} height={30} rx={3} fill={art.cocoa} />
      <Path
        d="M-40-106h80l20 32a12 12 0 0 1-24 0 12 12 0 0 1-24 0 12 12 0 0 1-24 0 12 12 0 0 1-24 0 12 12 0 0 1-24 0z"
        fill={color}
      />
      <Path
        d="M-24-106h16l-4 32a12 12 0 0 1-24 0zM8-106h16l12 32a12 12 0 0 1-24 0z"
        fill={art.paper}
      />
    </At>
  );
}

/** One drawing for each type, on 400 × 240. Its subject keeps to the middle, which a card shows. */
export const covers = {
  meetup: (
    <>
      <Circle cx={200} cy={128} r={74} fill={art.sun} {...flat} />
      <Path
        d="M0 170v-26h20v-14h22v20h14v-44l9-22 9 22v44h18v-12h24v32zM284 170v-20h10V98l3-14 3 14v46h8a24 24 0 0 1 48 0h8V98l3-14 3 14v52h12v-12h18v32z"
        fill={art.line}
        opacity={0.28}
        {...flat}
      />
      <Rect y={168} width={400} height={72} fill={art.earth} {...flat} />
      <Steam x={168} y={130} scale={0.9} color={art.cocoa} />
      <Steam x={232} y={130} scale={0.9} color={art.cocoa} mirrored />
      <Saucer x={166} y={180} scale={0.8} />
      <Cup x={166} y={179} scale={0.85} mirrored />
      <Saucer x={234} y={180} scale={0.8} />
      <Cup x={234} y={179} scale={0.85} color={colors.accent} />
      <Sparkle x={104} y={84} />
      <Sparkle x={286} y={62} scale={0.7} />
    </>
  ),
  cupping: (
    <>
      {BOWLS.map(([x, y, brew]) => (
        <At key={x} x={x} y={y}>
          <Circle cx={4} cy={5} r={33} fill={art.line} opacity={0.25} {...flat} />
          <Circle r={32} fill={art.paper} />
          <Circle r={23} fill={brew} {...flat} />
          <Path d="M-15-5a16 16 0 0 1 11-11" stroke={art.crema} />
        </At>
      ))}
      <At x={226} y={52} tilt={-14}>
        <Path d="M12-3h62a3 3 0 0 1 0 7H12z" fill={art.steel} />
        <Circle r={14} fill={art.steel} />
      </At>
      <Bean x={104} y={68} scale={0.6} tilt={40} />
      <Bean x={36} y={112} scale={0.6} tilt={-30} />
      <Bean x={206} y={220} scale={0.6} tilt={70} />
      <Bean x={378} y={142} scale={0.6} tilt={20} />
    </>
  ),
  workshop: (
    <>
      <Circle cx={196} cy={126} r={82} fill={art.sky} opacity={0.35} {...flat} />
      <Rect y={200} width={400} height={40} fill={art.earth} {...flat} />
      <Rect x={136} y={192} width={80} height={13} rx={4} fill={art.steel} />
      <Path d="M160 148h32l11 36q1 8-7 8h-40q-8 0-7-8z" fill={art.paper} fillOpacity={0.5} />
      <Path d="M153 171h46l4 13q1 8-7 8h-40q-8 0-7-8z" fill={art.coffee} />
      <Path d="M184 80q-8 10-8 34" stroke={art.paper} />
      <Path d="M144 114h64l-22 30h-20z" fill={art.paper} />
      <Rect x={153} y={142} width={46} height={7} rx={3} fill={colors.accent} />
      <At x={252} y={84} tilt={-24}>
        <G strokeWidth={9}>
          <Path d="M-24 18c-30 2-10-50-36-48M20-16h22l8 30" />
        </G>
        <Path d="M-24 18c-30 2-10-50-36-48" stroke={art.amber} strokeWidth={3.5} />
        <Circle cy={-31} r={5} fill={art.espresso} />
        <Path d="M-18-25h36l11 52h-58z" fill={art.amber} />
      </At>
      <Cup x={78} y={203} scale={0.7} mirrored />
      <Path d="m304 204 3-54h42l3 54zM305 140h46v10h-46z" fill={art.latte} />
      <Bean x={328} y={177} scale={0.8} tilt={25} />
      <Sparkle x={104} y={96} />
    </>
  ),
  festival: (
    <>
      <Circle cx={200} cy={190} r={120} fill={art.amber} opacity={0.22} {...flat} />
      <Rect y={200} width={400} height={40} fill={art.earth} {...flat} />
      <Bunting y={22} sag={34} />
      <Stall x={72} scale={0.76} color={art.leaf} />
      <Stall x={328} scale={0.76} color={noteColors.bold} />
      <Stall x={200} scale={1} color={colors.accent} />
      <Sparkle x={128} y={100} scale={0.8} />
      <Sparkle x={282} y={96} />
    </>
  ),
};
