import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { moderationApi } from '../../../core/moderation';
import { Button, radius } from '../../design';
import { useAttempt } from '../../runtime';

/** Fetched only when asked for, so that nobody is shown a shocking picture unawares. */
export function ReportPhoto({ reportId }: { reportId: string }) {
  const { t } = useTranslation('moderation');
  const attempt = useAttempt();
  const [load, { data, isFetching }] = moderationApi.useLazyReportPhotoQuery();
  return data ? (
    <Image
      source={`data:image/webp;base64,${data.webpBase64}`}
      accessibilityLabel={t('report.photo')}
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
    />
  ) : (
    <Button
      compact
      variant="tonal"
      icon="eye"
      label={t('report.showPhoto')}
      busy={isFetching}
      onPress={() => attempt(load({ reportId }))}
    />
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 1, borderRadius: radius.md } });
