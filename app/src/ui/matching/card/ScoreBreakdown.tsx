import type { Compatibility } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Card, Meter, Row, Stack, Text } from '../../design';
import { dotted } from '../../runtime';
import { scoreParts } from './scoreParts';

/** What each part of a score earned, and what the two share to earn it. */
export function ScoreBreakdown({ score }: { score: Compatibility }) {
  const { t } = useTranslation(['matching', 'design']);
  const { methods, tasteNotes, mood } = score.shared;
  const shared = {
    methods: methods.map((method) => t(`design:method.${method}`)),
    tasteNotes: tasteNotes.map((note) => t(`design:note.${note}`)),
    mood: mood ? [t(`design:mood.${mood}`)] : [],
  };

  return (
    <Stack gap="xs">
      {scoreParts(score).map(({ name, value, most, color }) => (
        <Card key={name} gap="xs" aria-label={t(`score.${name}`)}>
          <Row gap="xs">
            <Text variant="subheading" flex>
              {t(`score.${name}`)}
            </Text>
            <Text variant="label">{t('score.points', { points: value, most })}</Text>
          </Row>
          <Meter share={value / most} color={color} />
          <Text tone="secondary">{dotted(...shared[name]) || t(`score.none.${name}`)}</Text>
        </Card>
      ))}
      <Text variant="caption" tone="secondary" align="center">
        {t('score.how')}
      </Text>
    </Stack>
  );
}
