import { useTranslation } from 'react-i18next';
import { ListSkeleton, Notice, useOffline } from '../design';

/** Holds a section's place until its rows come, while the rest of the page is already there. */
export function SectionPending({ query }: { query: { isError: boolean; refetch: () => unknown } }) {
  const { t } = useTranslation(['catalogue', 'design']);
  if (useOffline()) return <Notice icon="wifi-off" message={t('section.offline')} />;
  if (!query.isError) return <ListSkeleton rows={2} />;
  return (
    <Notice
      tone="warning"
      message={t('section.failed')}
      action={{ label: t('design:retry'), onPress: query.refetch }}
    />
  );
}
