import { type Brand } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { BrandFormFields, useBrandForm } from '../../catalogue';
import { Notice } from '../../design';
import { SubmissionHeading } from './SubmissionHeading';
import { SubmissionReview } from './SubmissionReview';

export function BrandReview({ brand }: { brand: Brand }) {
  const { t } = useTranslation('moderation');
  const [review] = moderationApi.useReviewBrandMutation();
  const form = useBrandForm(brand);

  return (
    <SubmissionReview
      kind="brand"
      review={(verdict) => review({ id: brand.id, verdict })}
      presets={['unverified', 'spam']}
      form={form}
      fields={<BrandFormFields control={form.control} nameHint={t('brand.mergeHint')} />}
    >
      <SubmissionHeading item={brand} subtitle={t(`brand.type.${brand.type}`)} />
      <Notice message={t('brand.explanation')} />
    </SubmissionReview>
  );
}
