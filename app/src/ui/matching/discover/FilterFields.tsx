import { DECK_REACHES, DISTANCE_BAND_RANGES, type DeckFilters } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { Badge, MultiChoice, SingleChoice, SwitchRow, useTasteOptions } from '../../design';
import { useTier } from '../../membership';

const SCORE_STEPS = [50, 65, 80];

interface DraftProps {
  draft: DeckFilters;
  onChange: (change: Partial<DeckFilters>) => void;
  /** A Free member has asked for a change that needs Premium. */
  onLocked: DraftProps['onChange'];
}

/** A Free member sees these with padlocks. */
function PremiumFilters({ draft, onChange, onLocked }: DraftProps) {
  const { t } = useTranslation('matching');
  const { methods } = useTasteOptions();
  const locked = (useTier() ?? 'free') === 'free';
  const change = locked ? onLocked : onChange;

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

export function FilterFields({ draft, onChange, onLocked }: DraftProps) {
  const { t } = useTranslation('matching');
  const { moods } = useTasteOptions();
  return (
    <>
      <SingleChoice
        label={t('filters.mood')}
        options={moods}
        value={draft.mood}
        onChange={(mood) => onChange({ mood: mood === draft.mood ? null : mood })}
      />
      <SwitchRow
        label={t('filters.baristasOnly')}
        value={draft.baristasOnly}
        onChange={(baristasOnly) => onChange({ baristasOnly })}
      />
      <PremiumFilters draft={draft} onChange={onChange} onLocked={onLocked} />
    </>
  );
}
