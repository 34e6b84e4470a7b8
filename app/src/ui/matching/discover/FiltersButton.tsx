import { countDeckFilters, NO_DECK_FILTERS, type DeckFilters } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeck, setDeckFilters } from '../../../core/matching';
import { Button, IconButton, Row, Sheet } from '../../design';
import { useUpgrade } from '../../membership';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../runtime';
import { FilterFields } from './FilterFields';

interface FilterSheetProps {
  draft: DeckFilters;
  /** Null closes the sheet. */
  setDraft: (draft: DeckFilters | null) => void;
}

function FilterSheet({ draft, setDraft }: FilterSheetProps) {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const upgrade = useUpgrade();
  const disabled = !useIsOnline();
  const change = (changed: Partial<DeckFilters>) => setDraft({ ...draft, ...changed });
  const apply = (chosen: DeckFilters) => {
    dispatch(setDeckFilters(chosen));
    setDraft(null);
  };
  const buttons = (
    <Row gap="xs">
      {countDeckFilters(draft) > 0 && (
        <Button
          label={t('filters.reset')}
          variant="tonal"
          disabled={disabled}
          onPress={() => apply(NO_DECK_FILTERS)}
        />
      )}
      <Button label={t('filters.apply')} flex disabled={disabled} onPress={() => apply(draft)} />
    </Row>
  );

  return (
    <Sheet open onClose={() => setDraft(null)} title={t('filters.title')} footer={buttons}>
      <FilterFields
        draft={draft}
        onChange={change}
        // The Paywall closes the sheet. With a purchase or without, it opens again as it was.
        onLocked={(wanted) => upgrade('filters', (isUnlocked) => change(isUnlocked ? wanted : {}))}
      />
    </Sheet>
  );
}

/** Filters apply together, on a button, since each new deal spends a Free member's profiles. */
export function FiltersButton() {
  const { t } = useTranslation('matching');
  const filters = useAppSelector((state) => selectDeck(state).filters);
  const [draft, setDraft] = useState<DeckFilters | null>(null);
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('filters.title')}
        badge={countDeckFilters(filters)}
        badgeMeans="active"
        onPress={() => setDraft(filters)}
      />
      {draft && <FilterSheet draft={draft} setDraft={setDraft} />}
    </>
  );
}
