import {
  CLAIM_EVIDENCE_LENGTH,
  claimFields,
  reasonIn,
  type Claim,
  type Holding,
  type Venue,
} from '@bahane/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { businessApi, ownClaims } from '../../../core/business';
import { catalogueApi } from '../../../core/catalogue';
import { Card, FormTextField, Notice, Row, Text } from '../../design';
import {
  resolverOf,
  useAppNavigation,
  useLanguage,
  useLive,
  type ScreenProps,
} from '../../runtime';
import { useVenue } from '../../spots';
import { FormScreen } from '../FormScreen';
import { HoldingPicture } from '../HoldingPicture';
import { Unavailable } from '../Unavailable';

interface Subject {
  target: Holding;
  page: Pick<Venue, 'name' | 'ownerId'>;
}

function ClaimForm({ target, page, earlier }: Subject & { earlier?: Claim }) {
  const { t } = useTranslation('business');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const [claim] = businessApi.useClaimHoldingMutation();
  const form = useForm({
    resolver: resolverOf(claimFields),
    defaultValues: { evidence: earlier?.evidence ?? '' },
  });
  return (
    <FormScreen
      title={t(`claim.title.${target.kind}`)}
      wording="claim"
      form={form}
      send={(fields) => claim({ ...fields, target })}
      onSent={() => navigation.popTo('Business')}
    >
      <Card glow gap="sm">
        <Row gap="sm">
          <HoldingPicture kind={target.kind} name={page.name} size={56} />
          <Text variant="heading" flex>
            {page.name}
          </Text>
        </Row>
        <Text tone="secondary">{t(`claim.gains.${target.kind}`)}</Text>
      </Card>
      {earlier?.reason ? (
        <Notice
          tone="danger"
          title={t('claim.status.rejected')}
          message={reasonIn(language, earlier.reason)}
        />
      ) : null}
      {earlier?.status === 'pending' && <Notice icon="clock" message={t('claim.waiting')} />}
      {page.ownerId !== null && <Notice tone="warning" message={t('claim.contested')} />}
      <FormTextField
        multiline
        control={form.control}
        name="evidence"
        label={t('claim.evidence')}
        hint={t('claim.evidenceHint')}
        limit={CLAIM_EVIDENCE_LENGTH.max}
      />
    </FormScreen>
  );
}

/** Waits for the member's claims, so that the form opens with the evidence that they last sent. */
function WithEarlierClaim(subject: Subject) {
  const claims = useLive(ownClaims);
  if (!claims.data) return <Unavailable {...claims} />;
  const earlier = claims.data.find(({ target }) => target.id === subject.target.id);
  return <ClaimForm {...subject} earlier={earlier} />;
}

function VenueClaim({ id }: { id: string }) {
  const { venue, failed, onRetry } = useVenue(id);
  if (!venue) return <Unavailable data={venue} isError={failed} refetch={onRetry} />;
  return <WithEarlierClaim target={{ kind: 'venue', id }} page={venue} />;
}

function BrandClaim({ id }: { id: string }) {
  const { data, isError, refetch } = catalogueApi.useBrandsByIdQuery([id]);
  if (!data?.[0]) return <Unavailable data={data} isError={isError} refetch={refetch} />;
  return <WithEarlierClaim target={{ kind: 'brand', id }} page={data[0]} />;
}

export function ClaimScreen({ route: { params } }: ScreenProps<'Claim'>) {
  return params.kind === 'venue' ? <VenueClaim id={params.id} /> : <BrandClaim id={params.id} />;
}
