import type { BrewMethod, TasteNote } from '@bahane/domain';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse } from 'react-native-svg';
import { Gradient } from '../foundation/Gradient';
import { pickFor } from '../foundation/pickFor';
import { art, noteColors, noteShades } from '../tokens';
import { brewers } from './brewers';
import { garnishes } from './garnishes';
import { At, Ink, Sparkle } from './shapes';

/** Where the first to the fifth note float around the brewer. */
const GARNISH_PLACES = [
  { x: 68, y: 128, tilt: -14 },
  { x: 292, y: 112, tilt: 16 },
  { x: 276, y: 178, tilt: -10, scale: 0.75 },
  { x: 88, y: 190, tilt: 18, scale: 0.7 },
  { x: 94, y: 74, tilt: 8, scale: 0.62 },
];

interface TasteBackdropProps {
  methods: readonly BrewMethod[];
  tasteNotes: readonly TasteNote[];
  /** The member's id, so that two people of one taste still get different pictures. */
  seed: string;
}

/** A member's taste as a picture that fills its parent: one of their brewers among their notes. */
export function TasteBackdrop({ methods, tasteNotes, seed }: TasteBackdropProps) {
  const lead = pickFor(seed, tasteNotes) ?? 'chocolatey';
  const second = tasteNotes.find((note) => note !== lead) ?? lead;
  const method = pickFor(seed + lead, methods) ?? 'espresso';

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <Gradient from={noteColors[lead]} to={noteShades[second]} />
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 280"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={330} cy={10} r={120} fill={noteColors[second]} opacity={0.7} />
        <Circle cx={10} cy={250} r={120} fill={noteColors[lead]} opacity={0.4} />
      </Svg>
      <Svg width="100%" height="100%" viewBox="28 -10 304 280" style={StyleSheet.absoluteFill}>
        <Circle cx={180} cy={128} r={92} fill={art.sun} opacity={0.35} />
        <Ellipse cx={180} cy={212} rx={66} ry={7} fill={art.line} opacity={0.22} />
        <Sparkle x={268} y={52} color={art.paper} />
        <Sparkle x={52} y={70} scale={0.6} color={art.paper} />
        <Ink width={3.2}>
          {GARNISH_PLACES.map((place, index) => {
            const note = tasteNotes[index];
            return (
              note && (
                <At key={note} {...place}>
                  {garnishes[note]}
                </At>
              )
            );
          })}
          <At x={80} y={20}>
            {brewers[method]}
          </At>
        </Ink>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
