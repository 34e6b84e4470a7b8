import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../design';
import { useScanAction } from '../ScanButton';

export function NothingYet() {
  const { t } = useTranslation('catalogue');
  const scan = useScanAction();
  return (
    <EmptyState
      scene="shelf"
      title={t('origins.empty')}
      message={t('origins.emptyHint')}
      action={scan}
    />
  );
}
