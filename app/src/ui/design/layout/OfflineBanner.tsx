import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOffline } from '../foundation/environment';
import { Icon } from '../foundation/Icon';
import { Row } from '../foundation/Stack';
import { Text } from '../foundation/Text';
import { colors, radius, space, typography } from '../tokens';

const PADDING = 6;
export const OFFLINE_BANNER_HEIGHT = typography.caption.lineHeight + 2 * (PADDING + space.xxs);

/** Draws nothing while the phone is online. */
export function OfflineBanner() {
  const { t } = useTranslation('design');
  if (!useOffline()) return null;
  return (
    <Row gap="xs" justify="center" style={styles.banner}>
      <Icon name="wifi-off" size={14} color={colors.ink} />
      <Text
        role="status"
        aria-live="polite"
        variant="caption"
        color={colors.ink}
        style={styles.words}
      >
        {t('offline.banner')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: space.md,
    marginVertical: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: PADDING,
    borderRadius: radius.md,
    backgroundColor: colors.gold,
  },
  words: { flexShrink: 1 },
});
