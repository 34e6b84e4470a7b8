import type { Coffee } from '@bahane/domain';
import { StyleSheet, View } from 'react-native';
import { art, Card, Row, space } from '../../design';
import { Bag } from '../artwork/Bag';

const BAGS_SHOWN = 3;

/** The shelf itself, with the newest bags on it. */
export function LatestBags({ coffees }: { coffees: Coffee[] }) {
  return (
    <Card glow padded={false} style={styles.wall}>
      <Row justify="space-evenly">
        {coffees.slice(0, BAGS_SHOWN).map((coffee) => (
          <Bag key={coffee.id} coffee={coffee} height={120} />
        ))}
      </Row>
      <View style={styles.plank} />
    </Card>
  );
}

const styles = StyleSheet.create({
  wall: { paddingTop: space.lg, paddingBottom: space.md },
  plank: {
    height: space.md,
    marginTop: -2,
    borderBottomWidth: 5,
    borderColor: art.coffee,
    backgroundColor: art.caramel,
  },
});
