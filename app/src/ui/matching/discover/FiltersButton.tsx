import { countDeckFilters, NO_DECK_FILTERS, type DeckFilters } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectDeck, setDeckFilters } from '../../../core/matching';
import { Button, IconButton, Row, Sheet, useSheet } from '../../design';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../runtime';
import { FilterFields } from './FilterFields';

/** Mounted at each opening, so that the draft starts from the filters in force. */
function FilterSheet({ filters, onClose }: { filters: DeckFilters; onClose: () => void }) {
  const { t } = useTranslation('matching');
  const dispatch = useAppDispatch();
  const disabled = !useIsOnline();
  const [draft, setDraft] = useState(filters);
  const apply = (chosen: DeckFilters) => {
    dispatch(setDeckFilters(chosen));
    onClose();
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
    <Sheet open onClose={onClose} title={t('filters.title')} footer={buttons}>
      <FilterFields draft={draft} onChange={(changed) => setDraft({ ...draft, ...changed })} />
    </Sheet>
  );
}

/** Filters apply together, on a button, since each new deal spends a Free member's profiles. */
export function FiltersButton() {
  const { t } = useTranslation('matching');
  const filters = useAppSelector((state) => selectDeck(state).filters);
  const { open, show, onClose } = useSheet();
  return (
    <>
      <IconButton
        icon="sliders"
        label={t('filters.title')}
        badge={countDeckFilters(filters)}
        badgeMeans="active"
        onPress={show}
      />
      {open && <FilterSheet filters={filters} onClose={onClose} />}
    </>
  );
}
