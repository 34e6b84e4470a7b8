import { earlyAccessEnd, TICKET_NOTE_LENGTH } from '@bahane/domain';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, Notice, SwitchRow } from '../../design';
import { useNow } from '../../runtime';
import { useEventText } from '../useEventText';
import type { EventFormControl } from './useEventForm';

export function BusinessFields({
  control,
  publishedAt,
}: {
  control: EventFormControl;
  publishedAt?: number;
}) {
  const { t } = useTranslation('events');
  const text = useEventText();
  const now = useNow();
  const [time, visibility, matchIds] = useWatch({
    control,
    name: ['time', 'visibility', 'matchIds'],
  });
  const { value, onChange } = useController({ control, name: 'earlyAccess' }).field;
  const opensAt = earlyAccessEnd(publishedAt ?? now, time.startsAt);
  const hasTime = opensAt > now;
  return (
    <>
      <FormTextField
        control={control}
        name="ticketNote"
        label={t('form.ticketNote')}
        placeholder={t('form.ticketExample')}
        limit={TICKET_NOTE_LENGTH.max}
      />
      {visibility === 'public' && (
        <SwitchRow
          icon="crown"
          label={t('badge.earlyAccess')}
          hint={
            hasTime
              ? t('form.earlyAccessHint', { when: text.moment(opensAt) })
              : t('form.earlyAccessOver')
          }
          disabled={!hasTime}
          value={value && hasTime}
          onChange={onChange}
        />
      )}
      {visibility === 'public' && value && hasTime && matchIds.length > 0 && (
        <Notice icon="crown" message={t('hosting.earlyInvitees')} />
      )}
    </>
  );
}
