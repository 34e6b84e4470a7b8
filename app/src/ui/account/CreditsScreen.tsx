import { PLACE_CREDITS } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Screen, Section } from '../design';

const CREDITS = [
  ['places', PLACE_CREDITS],
  [
    'coffees',
    [
      { source: 'Open Food Facts contributors', licence: 'ODbL 1.0' },
      { source: 'Coffee Quality Institute, James LeDoux', licence: 'MIT' },
    ],
  ],
  [
    'icons',
    [
      { source: 'Feather', licence: 'MIT' },
      { source: 'Font Awesome Free', licence: 'CC BY 4.0' },
    ],
  ],
] as const;

export function CreditsScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('legal.credits')}>
      {CREDITS.map(([subject, credits]) => (
        <Section key={subject} title={t(`credits.${subject}`)}>
          <RowGroup>
            {credits.map(({ source, licence }) => (
              <ListRow key={source} title={source} subtitle={licence} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}
