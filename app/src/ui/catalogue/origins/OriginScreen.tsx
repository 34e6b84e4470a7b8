import { useTranslation } from 'react-i18next';
import { catalogueApi } from '../../../core/catalogue';
import { useOwnProfile } from '../../account';
import { ListRow, NoteChip, Row, RowGroup, Screen, Section, Stack, Text } from '../../design';
import { dotted, useLanguage, type ScreenProps } from '../../runtime';
import { Hero } from '../artwork/Hero';
import { CoffeesSection } from '../CoffeesSection';
import { Missing } from '../Missing';
import { OriginRow } from '../rows';
import { ScanButton } from '../ScanButton';
import { useOriginText } from '../useOriginText';
import { HarvestCalendar } from './HarvestCalendar';
import { RegionTiles } from './RegionTiles';
import { Story } from './Story';

export function OriginScreen({ route }: ScreenProps<'Origin'>) {
  const { originId } = route.params;
  const { t } = useTranslation('catalogue');
  const language = useLanguage();
  const text = useOriginText();
  const liked = useOwnProfile().tasteNotes;
  const query = catalogueApi.useOriginQuery(originId);
  const all =
    catalogueApi.useOriginsQuery(undefined, { refetchOnMountOrArgChange: false }).data ?? [];
  const origin = query.data;
  if (!origin) return <Missing query={query} />;

  const regions = all.filter(({ region, countryId }) => region && countryId === originId);
  const country = all.find(({ id }) => id === origin.countryId && id !== originId);
  return (
    <Screen
      title={text.name(origin)}
      hero={<Hero id={originId} terrain={origin.terrain} />}
      actions={<ScanButton />}
      onRefresh={query.refetch}
    >
      <Stack gap="md">
        <Stack gap="xxs">
          <Text variant="title" role="heading">
            {text.name(origin)}
          </Text>
          <Text tone="secondary">
            {dotted(text.parent(origin), t(`continent.${origin.continent}`))}
          </Text>
        </Stack>
        <Row wrap gap="xs">
          {origin.tasteNotes.map((note) => (
            <NoteChip key={note} note={note} shared={liked.includes(note)} />
          ))}
        </Row>
      </Stack>
      <Story markdown={origin.story[language]} />
      <Stack gap="sm">
        <HarvestCalendar harvest={origin.harvest} />
        <RowGroup>
          {origin.altitudeM !== null && (
            <ListRow
              icon="mountain"
              title={t('origin.altitude')}
              subtitle={t('origin.about', { value: text.altitude(origin) })}
            />
          )}
          <ListRow
            icon="bean"
            title={t('origin.varieties')}
            subtitle={origin.varieties.join(', ')}
          />
          <ListRow
            icon="droplet"
            title={t('form.process')}
            subtitle={origin.processes.map((name) => t(`process.${name}`)).join(', ')}
          />
        </RowGroup>
      </Stack>
      {regions.length > 0 && (
        <Section title={t('origin.regions')}>
          <RegionTiles regions={regions} />
        </Section>
      )}
      <CoffeesSection title={t('origin.coffees')} list={{ originId }} />
      {country && (
        <Section title={t('origin.country')}>
          <OriginRow origin={country} />
        </Section>
      )}
    </Screen>
  );
}
