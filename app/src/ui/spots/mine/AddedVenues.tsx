import { reasonIn, type VenueSubmission } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, REVIEW_LOOKS, RowGroup, Section, size } from '../../design';
import { useAppNavigation, useLanguage, useTimeText } from '../../runtime';
import { VenueThumb } from '../artwork/VenueThumb';

export function AddedVenues({ submissions }: { submissions: VenueSubmission[] }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { day } = useTimeText();
  return (
    <Section title={t('mine.added')}>
      <RowGroup>
        {submissions.map(({ id, name, status, reason, createdAt }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={reason ? reasonIn(language, reason) : day(createdAt, 'date')}
            leading={<VenueThumb name={name} size={size.target} />}
            badge={<Badge {...REVIEW_LOOKS[status]} label={t(`mine.status.${status}`)} />}
            onPress={
              status === 'approved'
                ? () => navigation.navigate('Venue', { venueId: id })
                : undefined
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
