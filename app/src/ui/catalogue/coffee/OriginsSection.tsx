import type { OriginSummary } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { Section, Stack } from '../../design';
import { useLanguage } from '../../runtime';
import { StoryOpening } from '../origins/Story';
import { OriginRow } from '../rows';

function Teaser({ originId }: { originId: string }) {
  const language = useLanguage();
  const origin = catalogueApi.useOriginQuery(originId, { refetchOnMountOrArgChange: false }).data;
  return origin ? <StoryOpening markdown={origin.story[language]} /> : null;
}

export function OriginsSection({ origins }: { origins: OriginSummary[] }) {
  const { t } = useTranslation('catalogue');
  const [first, ...others] = origins;
  if (!first) return null;
  return (
    <Section title={t('coffee.origins')}>
      <Stack>
        {origins.map((origin) => (
          <OriginRow key={origin.id} origin={origin} />
        ))}
        {others.length === 0 && <Teaser originId={first.id} />}
      </Stack>
    </Section>
  );
}
