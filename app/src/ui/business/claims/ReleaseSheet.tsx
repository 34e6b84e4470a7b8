import type { Holding } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { businessApi } from '../../../core/business';
import { ConfirmSheet, type Closable } from '../../design';
import { useAttempt } from '../../runtime';

interface ReleaseSheetProps extends Closable {
  holding: Holding;
  name: string;
  what: 'claim' | 'page';
}

export function ReleaseSheet({ holding, name, what, ...sheet }: ReleaseSheetProps) {
  const { t } = useTranslation('business');
  const attempt = useAttempt();
  const [release, { isLoading }] = businessApi.useReleaseHoldingMutation();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={name}
      message={t(`release.${what}.message`)}
      confirmLabel={t(`release.${what}.action`)}
      busy={isLoading}
      onConfirm={async () => {
        if (await attempt(release(holding))) sheet.onClose();
      }}
    />
  );
}
