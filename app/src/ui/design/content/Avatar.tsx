import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../foundation/Icon';
import { pickFor } from '../foundation/pickFor';
import { Text } from '../foundation/Text';
import { colors, noteColors, radius } from '../tokens';

const ROW_SIZE = 44;
const fills = [...Object.values(noteColors), colors.success];

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A member's photo over their initial, which shows while it loads or when there is none. */
export function Avatar({ name, photoUrl, size = ROW_SIZE }: AvatarProps) {
  const [initial] = Array.from(name.trim());
  const fill = pickFor(name, fills);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <Text
        variant="label"
        color={colors.ink}
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
      >
        {initial?.toLocaleUpperCase('tr')}
      </Text>
      {photoUrl ? (
        <Image
          source={photoUrl}
          recyclingKey={photoUrl}
          accessibilityLabel=""
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

/** For a member who is gone, or is not shown. */
export function BlankAvatar({ size = ROW_SIZE }: Pick<AvatarProps, 'size'>) {
  const circle = { width: size, height: size, backgroundColor: colors.control };
  return (
    <View style={[styles.avatar, circle]}>
      <Icon name="user" size={size / 2} tone="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
