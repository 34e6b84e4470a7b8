import {
  isSingleOrigin,
  originName,
  tasteNoteOfFlavour,
  tasteOfCoffee,
  type Coffee,
} from '@bahane/domain';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { art, At, Bean, colors, Ink, noteColors, noteShades, pickFor, Text } from '../../design';
import { useLanguage } from '../../runtime';
import { filledBelow, TERRAIN_DRAWINGS } from './terrains';

const CANVAS = { width: 140, height: 210 };
const LABEL = { x: 26, y: 70, width: 88, height: 112 };
const NAME_TOP = 146;
/** Below this height the name would be too small to read. */
const LETTERED_FROM = 120;

const PAPERS = [art.paper, art.latte, art.crema, art.sky, art.sun];
const PLAIN_LABELS = [art.clay, art.caramel, art.leaf, art.rose];

/** One for each further taste note. */
const SUNS = [
  { cx: 92, cy: 100, r: 14 },
  { cx: 64, cy: 85, r: 6 },
  { cx: 48, cy: 81, r: 4 },
  { cx: 36, cy: 86, r: 3 },
];

interface BagProps {
  coffee: Pick<Coffee, 'name' | 'origins' | 'notes'> & { brand: { name: string } | null };
  height: number;
}

export const plainBagOf = (name: string) => ({ name, brand: null, origins: [], notes: [] });

/** A coffee's own bag: paper by its country, a label in its notes' colours, its origin's skyline. */
export function Bag({ coffee, height }: BagProps) {
  const language = useLanguage();
  const scale = height / CANVAS.height;
  const [origin] = coffee.origins;
  const { tasteNotes } = tasteOfCoffee(coffee);
  const lead =
    coffee.notes.map(tasteNoteOfFlavour).find(Boolean) ?? pickFor(coffee.name, tasteNotes);
  const others = tasteNotes.filter((note) => note !== lead);
  const maker = coffee.brand?.name ?? coffee.name;
  const name = origin && isSingleOrigin(coffee) ? originName(origin, language) : maker;
  const longestWord = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const fontSize = Math.max(8, Math.min(name.length > 9 ? 11 : 15, 125 / longestWord)) * scale;
  const suns = others.length > 0 ? others.map((note) => noteColors[note]) : [art.sun];

  return (
    <View aria-hidden style={{ width: CANVAS.width * scale, height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
        <Path
          d="M17 2h106v26c5 40 9 110 9 170q0 10-10 10H18q-10 0-10-10c0-60 4-130 9-170z"
          fill={pickFor(origin?.countryId ?? maker, PAPERS)}
        />
        <Path
          d="M123 28c5 40 9 110 9 170q0 10-10 10l-3-14c2-60 2-110 4-166zM17 2h106v18H17z"
          fill={art.line}
          opacity={0.16}
        />
        <Path d="M12 206l9-12h98l3 14H18z" fill={art.line} opacity={0.08} />
        <Path
          d="M17 28c-5 40-9 110-9 170l13-4c-2-60-2-110-4-166z"
          fill={colors.white}
          opacity={0.3}
        />
        <Path d="M17 8h106M17 14h106" stroke={art.line} opacity={0.14} />
        <Rect x={11} y={22} width={118} height={7} rx={2} fill={art.espresso} />
        <Circle
          cx={70}
          cy={50}
          r={6}
          fill="none"
          stroke={art.line}
          strokeWidth={1.5}
          opacity={0.22}
        />
        <Circle cx={70} cy={50} r={1.5} fill={art.line} opacity={0.3} />

        <Rect
          {...LABEL}
          rx={8}
          fill={lead ? noteColors[lead] : pickFor(coffee.name, PLAIN_LABELS)}
        />
        {origin ? (
          <>
            {suns.map((color, at) => (
              <Circle key={color} {...SUNS[at]} fill={color} stroke={art.paper} strokeWidth={1.5} />
            ))}
            <Path
              d={filledBelow(TERRAIN_DRAWINGS[origin.terrain].far)}
              transform="translate(26 62) scale(0.22 0.36)"
              fill={lead ? noteShades[lead] : art.coffee}
            />
          </>
        ) : (
          <Ink width={2}>
            <At x={70} y={108}>
              <Circle r={27} fill={suns[0]} stroke="none" />
              <Bean x={-8} y={0} tilt={-20} />
              <Bean x={9} y={3} tilt={28} scale={0.9} />
            </At>
          </Ink>
        )}
        <Path d={`M26 ${NAME_TOP}h88v28q0 8-8 8H34q-8 0-8-8z`} fill={art.espresso} />
      </Svg>
      {height >= LETTERED_FROM && (
        <View
          style={{
            position: 'absolute',
            justifyContent: 'center',
            left: LABEL.x * scale,
            top: NAME_TOP * scale,
            width: LABEL.width * scale,
            height: (LABEL.y + LABEL.height - NAME_TOP) * scale,
          }}
        >
          <Text
            variant="label"
            align="center"
            numberOfLines={2}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {name}
          </Text>
        </View>
      )}
    </View>
  );
}
