import { TIP_LENGTH, tipFields } from '@bahane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { spotsApi } from '../../../core/spots';
import { Button, FormTextField, Sheet, type Closable } from '../../design';
import { resolverOf, useAttempt } from '../../runtime';

/** The form outlives the sheet, so a tip that is swiped away half-written is still there. */
export function TipSheet({ venueId, tip, ...sheet }: Closable & { venueId: string; tip: string }) {
  const { t } = useTranslation('spots');
  const attempt = useAttempt();
  const [recommend, { isLoading }] = spotsApi.useRecommendVenueMutation();
  const { control, handleSubmit } = useForm({ resolver: resolverOf(tipFields), values: { tip } });
  const save = handleSubmit(async (fields) => {
    if (await attempt(recommend({ venueId, ...fields }))) sheet.onClose();
  });

  return (
    <Sheet {...sheet} title={t(tip ? 'tips.edit' : 'tips.write')}>
      <FormTextField
        control={control}
        name="tip"
        label={t('tips.label')}
        placeholder={t('tips.placeholder')}
        hint={t('tips.hint')}
        limit={TIP_LENGTH.max}
        multiline
      />
      <Button label={t('tips.save')} busy={isLoading} onPress={save} />
    </Sheet>
  );
}
