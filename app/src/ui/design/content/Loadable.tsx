import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../foundation/environment';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { DetailSkeleton, ListSkeleton } from './Skeleton';

interface PendingProps {
  failed?: boolean;
  onRetry: () => unknown;
  skeleton?: ReactNode;
  compact?: boolean;
}

/** What stands in for data that has not come: a skeleton, or the reason and a retry. */
export function Pending({ failed, onRetry, compact, skeleton = <DetailSkeleton /> }: PendingProps) {
  const { t } = useTranslation('design');
  const offline = useOffline();
  if (!offline && !failed) return skeleton;

  const reason = offline ? 'offline' : 'failure';
  return (
    <EmptyState
      compact={compact}
      scene={offline ? 'offline' : 'error'}
      title={t(`${reason}.title`)}
      message={t(`${reason}.message`)}
      action={{ label: t('retry'), icon: 'refresh-cw', onPress: onRetry }}
    />
  );
}

interface SectionPendingProps {
  query: { isError: boolean; refetch: () => unknown };
  rows?: number;
}

/** Holds a section's place until its rows come, while the rest of the page is already there. */
export function SectionPending({ query, rows = 2 }: SectionPendingProps) {
  const { t } = useTranslation('design');
  if (useOffline()) return <Notice icon="wifi-off" message={t('offline.section')} />;
  if (!query.isError) return <ListSkeleton rows={rows} />;
  return (
    <Notice
      tone="warning"
      message={t('failure.section')}
      action={{ label: t('retry'), onPress: query.refetch }}
    />
  );
}

interface LoadableProps<Data> extends PendingProps {
  data: Data | undefined;
  children: (data: Data) => ReactNode;
}

/** Draws data as soon as there is any, saved or fresh. */
export function Loadable<Data>({ data, children, ...pending }: LoadableProps<Data>) {
  return data === undefined ? <Pending {...pending} /> : children(data);
}
