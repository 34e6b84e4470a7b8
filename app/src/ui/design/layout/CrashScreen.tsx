import { useTranslation } from 'react-i18next';
import { EmptyState } from '../content/EmptyState';
import { Stack } from '../foundation/Stack';
import { colors } from '../tokens';

/** The error boundary's fallback. It needs no design provider, which may be what failed. */
export function CrashScreen({ resetErrorBoundary }: { resetErrorBoundary: () => void }) {
  const { t } = useTranslation('design');
  return (
    <Stack flex padding="md" style={{ backgroundColor: colors.backdrop }}>
      <EmptyState
        scene="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('retry'), icon: 'refresh-cw', onPress: resetErrorBoundary }}
      />
    </Stack>
  );
}
