import type { EventSummary, EventType, Mood } from '@bahane/domain';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { art, Ink, type IconName } from '../../design';
import { covers } from './covers';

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
  event: Pick<EventSummary, 'type' | 'mood'>;
  style: StyleProp<ViewStyle>;
}

/** The type's drawing on the mood's colour, cropped to fill whatever size it is given. */
export function EventCover({ event, style }: EventCoverProps) {
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: GROUNDS[event.mood] }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 240"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Ink>{covers[event.type]}</Ink>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
