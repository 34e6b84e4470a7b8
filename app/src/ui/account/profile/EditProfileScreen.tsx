import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormFooter, ListRow, Screen } from '../../design';
import { AboutFields } from '../fields/AboutFields';
import { HomeField } from '../fields/HomeField';
import { TasteFields } from '../fields/TasteFields';
import { useProfileEditor } from './useProfileEditor';

export function EditProfileScreen() {
  const { t } = useTranslation('account');
  const { profile, form, save, problem } = useProfileEditor();
  const { errors, isDirty, isSubmitting } = form.formState;
  const footer = (
    <FormFooter
      label={t('profile.save')}
      errors={errors}
      problem={problem}
      busy={isSubmitting}
      onPress={save}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen title={t('profile.edit')} footer={footer}>
        <AboutFields
          storedPhotoId={profile.photoId}
          birthYear={
            <ListRow
              icon="lock"
              title={t('about.birthYear')}
              subtitle={t('about.birthYearLocked')}
              value={String(profile.birthYear)}
            />
          }
        />
        <TasteFields />
        <HomeField />
      </Screen>
      <DiscardGuard when={isDirty && !isSubmitting} />
    </FormProvider>
  );
}
