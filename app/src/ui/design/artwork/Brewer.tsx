import type { BrewMethod } from '@bahane/domain';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { noteColors } from '../tokens';
import { brewers } from './brewers';
import { At, Ink } from './shapes';

const discs = {
  espresso: noteColors.nutty,
  pourOver: noteColors.fruity,
  coldBrew: noteColors.bold,
  frenchPress: noteColors.chocolatey,
  aeroPress: noteColors.floral,
};

/** A method's brewer on a disc of colour, which keeps its outline visible on any ground. */
export function Brewer({ method, size = 96 }: { method: BrewMethod; size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 240 240">
        <Circle cx={120} cy={120} r={120} fill={discs[method]} />
        <At x={26} y={22} scale={0.94}>
          <Ink width={4.5}>{brewers[method]}</Ink>
        </At>
      </Svg>
    </View>
  );
}
