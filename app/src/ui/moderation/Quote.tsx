import { StyleSheet } from 'react-native';
import { colors, space, Stack, Text } from '../design';

/** Someone's own words, set apart from ours. */
export function Quote({ text, by, lines }: { text: string; by?: string; lines?: number }) {
  return (
    <Stack gap="xxs" style={styles.quote}>
      {by ? (
        <Text variant="caption" tone="secondary">
          {by}
        </Text>
      ) : null}
      <Text variant="reading" numberOfLines={lines}>
        {text}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 2, borderColor: colors.accent, paddingLeft: space.sm },
});
