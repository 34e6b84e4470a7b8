import { SANCTION_PATH, unseenSanction } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ownConduct, ownStandingApi } from '../../../core/moderation';
import { Button, Notice, Sheet, Text } from '../../design';
import { useSilencedPushes } from '../../notifications';
import { useLive } from '../../runtime';
import { Quote } from '../Quote';

/** Shows a warning or a removal as it arrives, and at each start until the member acknowledges it. */
export function SanctionWatcher() {
  const { t } = useTranslation('moderation');
  const { data: record } = useLive(ownConduct);
  const [acknowledge] = ownStandingApi.useAcknowledgeSanctionMutation();
  const [closedAt, setClosedAt] = useState<number>();
  const unseen = record ? unseenSanction(record) : undefined;
  const sanction = unseen?.at === closedAt ? undefined : unseen;
  useSilencedPushes(SANCTION_PATH, sanction !== undefined);
  if (!sanction) return null;

  const { at, about, action, contentRemoved, reason } = sanction;
  const close = () => setClosedAt(at);
  const removal =
    contentRemoved && t(about === 'member' ? 'sanction.profileReset' : 'sanction.removed');
  return (
    <Sheet
      key={at}
      open
      onClose={close}
      title={t(action === 'warn' ? 'sanction.warningTitle' : 'sanction.removalTitle')}
    >
      <Text variant="reading" tone="secondary">
        {t(`sanction.about.${about}`)} {removal}
      </Text>
      <Quote by={t('sanction.moderatorsNote')} text={reason} />
      {action === 'warn' && <Notice tone="warning" message={t('sanction.consequence')} />}
      <Button
        label={t('sanction.acknowledge')}
        onPress={() => {
          close();
          return acknowledge({ at });
        }}
      />
    </Sheet>
  );
}
