import { EVENT_DESCRIPTION_LENGTH, EVENT_VISIBILITIES, type BrewMethod } from '@bahane/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DiscardGuard,
  FormFooter,
  FormTextField,
  Screen,
  SingleChoice,
  useTasteOptions,
} from '../../design';
import { useTier } from '../../membership';
import { BusinessFields } from './BusinessFields';
import { SeatsField, TimeField, TypeField, WhereField } from './fields';
import { InviteeField } from './InviteeField';
import { TitleField } from './TitleField';
import { useEventForm, type EventFormOptions } from './useEventForm';

interface EventFormProps extends EventFormOptions {
  title: string;
  notice?: ReactNode;
  invitedIds?: string[];
  /** What the host and the match that the meetup is for both brew. */
  sharedMethods?: BrewMethod[];
}

export function EventForm({
  title,
  notice,
  invitedIds = [],
  sharedMethods = [],
  ...options
}: EventFormProps) {
  const { t } = useTranslation('events');
  const { moods } = useTasteOptions();
  const isBusiness = useTier() === 'business';
  const { form, submit } = useEventForm(options);
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const { editing, keepsDraft } = options;
  const visibilities = EVENT_VISIBILITIES.map((value) => ({ value, label: t(`form.${value}`) }));

  return (
    <Screen
      modal
      title={title}
      footer={
        <FormFooter
          label={t(editing ? 'form.save' : 'form.publish')}
          errors={errors}
          problem={errors.root?.message}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      {notice}
      <TitleField control={control} />
      <TimeField control={control} />
      <WhereField control={control} sharedMethods={sharedMethods} />
      <Controller
        control={control}
        name="matchIds"
        render={({ field }) => (
          <InviteeField invitedIds={invitedIds} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <SingleChoice
            label={t('form.visibility')}
            options={visibilities}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <SeatsField control={control} taken={editing?.seatsTaken ?? 0} />
      <TypeField control={control} isBusiness={isBusiness} keptType={editing?.type} />
      <Controller
        control={control}
        name="mood"
        render={({ field }) => (
          <SingleChoice
            label={t('filter.mood')}
            options={moods}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionExample')}
        limit={EVENT_DESCRIPTION_LENGTH.max}
      />
      {isBusiness && <BusinessFields control={control} publishedAt={editing?.createdAt} />}
      <DiscardGuard when={!keepsDraft && isDirty && !isSubmitting} />
    </Screen>
  );
}
