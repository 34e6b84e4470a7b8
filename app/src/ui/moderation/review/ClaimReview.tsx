import type { QueuedClaim } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { moderationApi } from '../../../core/moderation';
import { useOpenHolding } from '../../business';
import { BrandHero } from '../../catalogue';
import { Card, ListRow, Notice, RowGroup, Section } from '../../design';
import { Storefront } from '../../spots';
import { Quote } from '../Quote';
import { SubmissionReview } from './SubmissionReview';

export function ClaimReview({ claim }: { claim: QueuedClaim }) {
  const { t } = useTranslation('moderation');
  const [review] = moderationApi.useReviewClaimMutation();
  const { kind } = claim.target;
  const openPage = useOpenHolding(claim.target);

  return (
    <SubmissionReview<never, never>
      kind="claim"
      item={claim}
      subtitle={t(`about.${kind}`)}
      hero={kind === 'venue' ? <Storefront name={claim.name} /> : <BrandHero name={claim.name} />}
      review={(verdict) => review({ id: claim.id, verdict })}
      presets={['unverified', 'closed']}
    >
      {claim.ownerName ? (
        <Notice tone="warning" message={t('claim.contested', { name: claim.ownerName })} />
      ) : null}
      <Section title={t('claim.evidence')}>
        <Card>
          <Quote by={claim.claimantName ?? t('deletedMember')} text={claim.evidence} />
        </Card>
      </Section>
      <RowGroup>
        <ListRow icon="eye" title={t('claim.openPage')} onPress={openPage} />
      </RowGroup>
    </SubmissionReview>
  );
}
