import { StyleSheet, View } from 'react-native';
import { colors, space, Tappable, Text } from '../../design';

interface BubbleProps {
  text: string;
  isOwn: boolean;
  /** An own message that has not reached the server. */
  isUnsent?: boolean;
  menu?: { label: string; open: () => void };
}

export function Bubble({ text, isOwn, isUnsent, menu }: BubbleProps) {
  const look = [styles.bubble, isOwn ? styles.own : styles.theirs, isUnsent && styles.unsent];
  const words = (
    <Text variant="reading" color={isOwn && !isUnsent ? colors.backdrop : colors.text}>
      {text}
    </Text>
  );
  if (!menu) return <View style={look}>{words}</View>;
  return (
    <Tappable aria-label={menu.label} onPress={menu.open} onLongPress={menu.open} style={look}>
      {words}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', paddingHorizontal: space.md, paddingVertical: 10, borderRadius: 22 },
  own: { backgroundColor: colors.accent, borderBottomRightRadius: 6 },
  theirs: { backgroundColor: colors.control, borderBottomLeftRadius: 6 },
  unsent: { backgroundColor: colors.accentDeep },
});
