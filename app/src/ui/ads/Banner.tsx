import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Icon, IconButton, Row, space, Stack, Tappable, Text } from '../design';

export const BANNER_PICTURE_SIZE = 56;

interface BannerProps {
  picture: ReactNode;
  title: string;
  detail: string;
  onPress: () => void;
  onMenu?: () => void;
}

export function Banner({ picture, title, detail, onPress, onMenu }: BannerProps) {
  const { t } = useTranslation('ads');
  return (
    <Card glow padded={false} aria-label={t('label')} style={styles.banner}>
      <Row>
        <Tappable onPress={onPress} style={styles.link}>
          {picture}
          <Stack flex>
            <Text variant="caption" tone="gold">
              {t('label')}
            </Text>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text tone="secondary">{detail}</Text>
          </Stack>
          {!onMenu && <Icon name="chevron-right" size={18} tone="secondary" />}
        </Tappable>
        {onMenu && (
          <IconButton variant="plain" icon="more-horizontal" label={t('menu')} onPress={onMenu} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.sm },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
});
