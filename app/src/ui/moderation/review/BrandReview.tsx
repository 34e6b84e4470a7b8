import { BRAND_TYPES, brandFields, type Brand } from '@bahane/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { FormTextField, Notice, SingleChoice } from '../../design';
import { SubmissionHeading } from './SubmissionHeading';
import { SubmissionReview } from './SubmissionReview';

export function BrandReview({ brand }: { brand: Brand }) {
  const { t } = useTranslation('moderation');
  const [review] = moderationApi.useReviewBrandMutation();
  const form = useForm({
    resolver: zodResolver(brandFields),
    defaultValues: { name: brand.name, type: brand.type },
  });
  const { field: type } = useController({ control: form.control, name: 'type' });

  return (
    <SubmissionReview
      kind="brand"
      review={(verdict) => review({ id: brand.id, verdict })}
      presets={['unverified', 'spam']}
      form={form}
      fields={
        <>
          <FormTextField
            control={form.control}
            name="name"
            label={t('brand.name')}
            hint={t('brand.mergeHint')}
          />
          <SingleChoice
            label={t('brand.kind')}
            options={BRAND_TYPES.map((value) => ({ value, label: t(`brand.type.${value}`) }))}
            value={type.value}
            onChange={type.onChange}
          />
        </>
      }
    >
      <SubmissionHeading item={brand} subtitle={t(`brand.type.${brand.type}`)} />
      <Notice message={t('brand.explanation')} />
    </SubmissionReview>
  );
}
