import { cityById, type CoffeePerson } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../account';
import { Notice, Section, SectionPending, Stack } from '../../design';
import { MemberRow } from '../../matching';
import { useUnblocked } from '../../safety';

const SHOWN_AT_FIRST = 3;

interface PeopleSectionProps {
  query: { data?: CoffeePerson[]; isError: boolean; refetch: () => unknown };
  isLiked: boolean;
}

export function PeopleSection({ query, isLiked }: PeopleSectionProps) {
  const { t } = useTranslation('catalogue');
  const city = cityById(useOwnProfile().cityId).name;
  const people = useUnblocked(query.data, ({ member }) => member.id);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = { label: t('section.more'), onPress: () => setShown(Infinity) };

  return (
    <Section title={t('people.title')} action={people && people.length > shown ? more : undefined}>
      {!people && <SectionPending query={query} />}
      {people?.length === 0 && (
        <Notice icon="users" message={t(isLiked ? 'people.onlyYou' : 'people.nobody', { city })} />
      )}
      {people && people.length > 0 && (
        <Stack>
          {people.slice(0, shown).map(({ member, score, likesIt }) => (
            <MemberRow
              key={member.id}
              member={member}
              score={score}
              detail={t(likesIt ? 'people.likesIt' : 'people.fits')}
            />
          ))}
        </Stack>
      )}
    </Section>
  );
}
