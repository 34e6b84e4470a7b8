import type { EventSummary, EventType, Mood } from '@bahane/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { art, Ink, type IconName } from '../../design';
import { covers } from './covers';
import { OpenTable } from './OpenTable';

export const TYPE_ICONS: Record<EventType, IconName> = {
  meetup: 'cup',
  cupping: 'bean',
  workshop: 'pourOver',
  festival: 'flag',
};

const GROUNDS: Record<Mood, string> = {
  chatty: art.clay,
  focused: art.sea,
  curious: art.forest,
  relaxed: art.plum,
  energetic: art.rose,
};

interface EventCoverProps {
  event: Pick<EventSummary, 'type' | 'mood'> &
    Partial<Pick<EventSummary, 'isCoffeeNow' | 'capacity' | 'seatsTaken'>>;
  style: StyleProp<ViewStyle>;
}

/** The type's drawing on the mood's colour, cropped to fill whatever size it is given. */
export function EventCover({ event, style }: EventCoverProps) {
  const { type, mood, isCoffeeNow, capacity = 1, seatsTaken = 1 } = event;
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: GROUNDS[mood] }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 240"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Ink>
          {isCoffeeNow ? <OpenTable capacity={capacity} seatsTaken={seatsTaken} /> : covers[type]}
        </Ink>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
