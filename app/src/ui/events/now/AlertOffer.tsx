import { COFFEE_NOW_ALERTS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { PushPrompt } from '../../notifications';

export function AlertOffer() {
  const { t } = useTranslation('events');
  const reason = t('now.alertReason', { limit: COFFEE_NOW_ALERTS.perMemberPerDay });
  return <PushPrompt dismissible kind="coffeeNow" reason={reason} />;
}
