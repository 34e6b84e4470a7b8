import { printGtin } from '@bahane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeptScan } from '../../../core/catalogue';
import { ListRow } from '../../design';
import { useAppNavigation } from '../../runtime';
import { IconThumbnail } from '../artwork/Thumbnail';
import { useIsSuggested } from '../suggest/useIsSuggested';

/** A scanned code that has no coffee yet. */
export function CodeRow({ scan, trailing }: { scan: KeptScan; trailing: ReactNode }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const [gtin] = scan.gtins;
  const answered = useIsSuggested(gtin) ? 'suggested' : 'unknown';
  const state = scan.isUnknown ? answered : 'waiting';
  return (
    <ListRow
      title={printGtin(gtin)}
      subtitle={t(`shelf.code.${state}`)}
      leading={<IconThumbnail name={state === 'unknown' ? 'plus' : 'clock'} />}
      trailing={trailing}
      onPress={
        state === 'unknown' ? () => navigation.navigate('SuggestCoffee', { gtin }) : undefined
      }
    />
  );
}
