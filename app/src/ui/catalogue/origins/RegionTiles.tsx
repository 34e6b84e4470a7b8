import type { OriginSummary } from '@bahane/domain';
import { StyleSheet, View } from 'react-native';
import { Card, noteColors, radius, Row, space, Stack, Text } from '../../design';
import { dotted, useAppNavigation } from '../../runtime';
import { Landscape } from '../artwork/Landscape';
import { useOriginText } from '../useOriginText';

export function RegionTiles({ regions }: { regions: OriginSummary[] }) {
  const navigation = useAppNavigation();
  const text = useOriginText();
  return (
    <Row wrap gap="sm" align="stretch">
      {regions.map((region) => (
        <Card
          key={region.id}
          padded={false}
          style={styles.tile}
          aria-label={dotted(text.name(region), text.altitude(region), text.taste(region))}
          onPress={() => navigation.push('Origin', { originId: region.id })}
        >
          <View style={styles.picture}>
            <Landscape id={region.id} terrain={region.terrain} />
          </View>
          <Stack padding="sm">
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {text.name(region)}
            </Text>
            <Row gap="xxs">
              <Text flex tone="secondary">
                {text.altitude(region)}
              </Text>
              {region.tasteNotes.map((note) => (
                <View key={note} style={[styles.dot, { backgroundColor: noteColors[note] }]} />
              ))}
            </Row>
          </Stack>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  picture: { width: '100%', aspectRatio: 2 },
  dot: { width: space.xs, height: space.xs, borderRadius: radius.pill },
});
