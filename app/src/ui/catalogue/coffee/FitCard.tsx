import {
  fitOfCoffee,
  tasteNoteOfFlavour,
  tasteOfCoffee,
  type Coffee,
  type CoffeeFit,
  type TasteNote,
} from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../account';
import {
  Card,
  colors,
  Icon,
  NoteChip,
  Notice,
  Row,
  ScoreRing,
  Sheet,
  Stack,
  Text,
  useSheet,
} from '../../design';
import { useAppNavigation } from '../../runtime';

const RING_COLORS = { good: colors.success, partial: colors.gold, new: colors.accent };

function Reasons({ coffee, fit }: { coffee: Coffee; fit: CoffeeFit }) {
  const { t } = useTranslation('catalogue');
  const flavoursOf = (note: TasteNote) =>
    coffee.notes.filter((flavour) => tasteNoteOfFlavour(flavour) === note);
  return (
    <Stack gap="md">
      <Text variant="reading">
        {t('fit.method', { shared: fit.shared.length, count: fit.tasteNotes.length })}
      </Text>
      {fit.tasteNotes.map((note) => (
        <Row key={note} gap="sm">
          <NoteChip note={note} shared={fit.shared.includes(note)} />
          <Text flex align="right" tone="secondary">
            {flavoursOf(note).join(', ') || t('fit.typical')}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

export function FitCard({ coffee }: { coffee: Coffee }) {
  const { t } = useTranslation('catalogue');
  const navigation = useAppNavigation();
  const sheet = useSheet();
  const fit = fitOfCoffee(coffee, useOwnProfile().tasteNotes);

  if (tasteOfCoffee(coffee).tasteNotes.length === 0)
    return <Notice icon="cup" message={t('fit.noFlavours')} />;
  if (!fit) {
    const choose = { label: t('fit.choose'), onPress: () => navigation.navigate('EditProfile') };
    return <Notice icon="cup" message={t('fit.noTaste')} action={choose} />;
  }

  const names = (fit.shared.length > 0 ? fit.shared : fit.tasteNotes).map((note) =>
    t(`fit.note.${note}`),
  );
  const notes =
    names.length > 1
      ? t('fit.and', { most: names.slice(0, -1).join(', '), last: names.at(-1) })
      : names[0];
  return (
    <>
      <Card onPress={sheet.show}>
        <Row gap="md">
          <ScoreRing
            value={fit.percent}
            size={60}
            color={RING_COLORS[fit.verdict]}
            label={t('fit.percent', { value: fit.percent })}
          />
          <Stack flex>
            <Text variant="subheading">{t(`fit.verdict.${fit.verdict}`)}</Text>
            <Text tone="secondary">
              {t(fit.verdict === 'new' ? 'fit.unlike' : 'fit.because', { notes })}
            </Text>
            {fit.source === 'origins' && <Text tone="secondary">{t('fit.estimated')}</Text>}
          </Stack>
          <Icon name="chevron-right" size={18} tone="secondary" />
        </Row>
      </Card>
      <Sheet {...sheet} title={t('fit.percent', { value: fit.percent })}>
        <Reasons coffee={coffee} fit={fit} />
      </Sheet>
    </>
  );
}
