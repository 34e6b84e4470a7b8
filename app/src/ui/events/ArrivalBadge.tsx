import type { Arrival } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge } from '../design';

const TONES = { onMyWay: 'accent', here: 'success', cantCome: 'secondary' } as const;

export function ArrivalBadge({ arrival }: { arrival: Arrival }) {
  const { t } = useTranslation('events');
  return <Badge label={t(`arrival.of.${arrival}`)} tone={TONES[arrival]} />;
}
