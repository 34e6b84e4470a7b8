import {
  countDeckFilters,
  DECK_REACHES,
  DISTANCE_BAND_RANGES,
  NO_DECK_FILTERS,
  type DeckFilters,
} from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeck, setDeckFilters } from '../../../core/matching';
import {
  Badge,
  Button,
  IconButton,
  MultiChoice,
  Row,
  Sheet,
  SingleChoice,
  SwitchRow,
  useSheet,
  useTasteOptions,
} from '../../design';
import { useTier } from '../../membership';
import { useAppDispatch, useAppNavigation, useAppSelector, useIsOnline } from '../../runtime';

const SCORE_STEPS = [40, 55, 70, 85];

interface DraftProps {
  draft: DeckFilters;
  onChange: (change: Partial<DeckFilters>) => void;
}

/** A Free member sees these with padlocks, and any of them opens the paywall. */
function PremiumFilters({ draft, onChange }: DraftProps) {
  const { t } = useTranslation('matching');
  const navigation = useAppNavigation();
  const { methods } = useTasteOptions();
  const locked = (useTier() ?? 'free') === 'free';
  const change: typeof onChange = locked
    ? () => navigation.navigate('Paywall', { reason: 'filters' })
    : onChange;

  return (
    <>
      <Badge tone="gold" icon="crown" label={t('filters.premium')} />
      <SingleChoice
        label={t('filters.minScore')}
        options={SCORE_STEPS.map((value) => ({
          value,
          label: t('filters.atLeast', { value }),
          locked,
        }))}
        value={draft.minScore}
        onChange={(score) => change({ minScore: score === draft.minScore ? 0 : score })}
      />
      <MultiChoice
        label={t('filters.methods')}
        options={methods.map((method) => ({ ...method, locked }))}
        value={draft.methods}
        onChange={(chosen) => change({ methods: chosen })}
      />
      <SingleChoice
        label={t('filters.distance')}
        hint={draft.within ? t('filters.distanceHint') : undefined}
        options={DECK_REACHES.map((value) => ({
          value,
          label: t('filters.within', DISTANCE_BAND_RANGES[value]),
          locked,
        }))}
        value={draft.within}
        onChange={(band) => change({ within: band === draft.within ? null : band })}
      />
    </>
  );
}

function FilterForm({
  filters,
  onApply,
}: {
  filters: DeckFilters;
  onApply: (filters: DeckFilters) => void;
}) {
  const { t } = useTranslation('matching');
  const { moods } = useTasteOptions();
  const disabled = !useIsOnline();
  const [draft, setDraft] = useState(filters);
  const change = (changed: Partial<DeckFilters>) => setDraft({ ...draft, ...changed });

  return (
    <>
      <SingleChoice
        label={t('filters.mood')}
        options={moods}
        value={draft.mood}
        onChange={(mood) => change({ mood: mood === draft.mood ? null : mood })}
      />
      <SwitchRow
        label={t('filters.baristasOnly')}
        value={draft.baristasOnly}
        onChange={(baristasOnly) => change({ baristasOnly })}
      />
      <PremiumFilters draft={draft} onChange={change} />
      <Row gap="xs">
        {countDeckFilters(draft) > 0 && (
          <Button
            label={t('filters.reset')}
            variant="tonal"
            disabled={disabled}
            onPress={() => onApply(NO_DECK_FILTERS)}
          />
        )}
        <Button
          label={t('filters.apply')}
          flex
          disabled={disabled}
          onPress={() => onApply(draft)}
        />
      </Row>
    </>
  );
}

/** Filters apply together, on a button, since each new deal spends a Free member's profiles. */
export function FiltersButton() {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => selectDeck(state).filters);
  const sheet = useSheet();
  const active = countDeckFilters(filters);
  const apply = (chosen: DeckFilters) => {
    dispatch(setDeckFilters(chosen));
    sheet.onClose();
  };
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('filters.title')}
        badge={active}
        badgeMeans="active"
        onPress={sheet.show}
      />
      <Sheet {...sheet} title={t('filters.title')}>
        <FilterForm filters={filters} onApply={apply} />
      </Sheet>
    </>
  );
}
