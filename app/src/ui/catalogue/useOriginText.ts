import { originName, type Coffee, type OriginSummary } from '@bahane/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../runtime';

export function useOriginText() {
  const { t } = useTranslation(['catalogue', 'design']);
  const language = useLanguage();
  return {
    name: (origin: OriginSummary) => originName(origin, language),
    /** A region's country; nothing for a country. */
    parent: ({ region, country }: OriginSummary) => region && country[language],
    countries: ({ origins }: Pick<Coffee, 'origins'>) =>
      uniq(origins.map(({ country }) => country[language])).join(', '),
    altitude: ({ altitudeM }: OriginSummary) =>
      altitudeM === null ? null : t('origin.metres', { value: altitudeM.toLocaleString(language) }),
    taste: ({ tasteNotes }: OriginSummary) =>
      tasteNotes.map((note) => t(`design:note.${note}`)).join(', '),
  };
}
