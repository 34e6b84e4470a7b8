import { DISPLAY_NAME_LENGTH } from '@bahane/domain';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { OnboardingAnswers } from '../../../core/account';
import { FormTextField, SwitchRow } from '../../design';
import { PhotoField } from './PhotoField';
import { useAnswer } from './profileForm';

interface AboutFieldsProps {
  storedPhotoId?: string | null;
  birthYear: ReactNode;
}

export function AboutFields({ storedPhotoId, birthYear }: AboutFieldsProps) {
  const { t } = useTranslation('account');
  const { control } = useFormContext<OnboardingAnswers>();
  return (
    <>
      <PhotoField storedPhotoId={storedPhotoId} />
      <FormTextField
        control={control}
        name="displayName"
        label={t('about.name')}
        limit={DISPLAY_NAME_LENGTH.max}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {birthYear}
      <SwitchRow
        label={t('about.barista')}
        hint={t('about.baristaHint')}
        {...useAnswer('isBarista')}
      />
    </>
  );
}
