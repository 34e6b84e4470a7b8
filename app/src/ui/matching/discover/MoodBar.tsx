import { useTranslation } from 'react-i18next';
import { useMood } from '../../account';
import { Chip, ChipBar, Row, Text, useTasteOptions } from '../../design';

/** One tap sets today's mood. Once there is one, the others shrink to their glyphs. */
export function MoodBar() {
  const { t } = useTranslation('matching');
  const { moods } = useTasteOptions();
  const { mood, choose } = useMood();
  return (
    <ChipBar>
      {!mood && <Text tone="secondary">{t('discover.today')}</Text>}
      <Row gap="xxs" role="radiogroup" aria-label={t('discover.todaysMood')}>
        {moods.map(({ value, ...chip }) => (
          <Chip
            key={value}
            {...chip}
            role="radio"
            selected={value === mood}
            iconOnly={Boolean(mood) && value !== mood}
            onPress={() => choose(value)}
          />
        ))}
      </Row>
    </ChipBar>
  );
}
