import { isSmallTable, type LiveSeats } from '@bahane/domain';
import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';
import { Meter, radius, Row, Text, useSurface } from '../design';
import { useEventText } from './useEventText';

/** A dot for each seat of a small table, or a bar for a crowd, and how many are left. */
export function Seats({ seats }: { seats: LiveSeats }) {
  const text = useEventText();
  const { tones } = useSurface();
  const taken = { backgroundColor: tones.primary, borderColor: tones.primary };
  return (
    <Row gap="xs">
      {isSmallTable(seats) ? (
        <Row gap="xxs" aria-hidden>
          {range(seats.capacity).map((seat) => (
            <View
              key={seat}
              style={[
                styles.dot,
                seat < seats.seatsTaken ? taken : { borderColor: tones.secondary },
              ]}
            />
          ))}
        </Row>
      ) : (
        <Meter share={seats.seatsTaken / seats.capacity} color={tones.primary} width={56} />
      )}
      <Text tone="secondary">{text.seats(seats)}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill, borderWidth: 1.5 },
});
