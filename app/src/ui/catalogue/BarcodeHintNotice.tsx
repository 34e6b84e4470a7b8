import { hintOfGtin } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../design';

/** Says so when a code looks like a book's, a coupon's or a shop's own. */
export function BarcodeHintNotice({ gtin }: { gtin: string }) {
  const { t } = useTranslation('catalogue');
  const hint = hintOfGtin(gtin);
  return hint && <Notice tone="warning" message={t(`hint.${hint}`)} />;
}
