import { BREW_METHODS, MOODS, TASTE_NOTES, type BrewMethod, type TasteNote } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { noteColors } from '../tokens';
import { Chip } from './Chip';

/** The methods, notes and moods as options for SingleChoice and MultiChoice. */
export function useTasteOptions() {
  const { t } = useTranslation('design');
  return {
    methods: BREW_METHODS.map((value) => ({ value, label: t(`method.${value}`), icon: value })),
    notes: TASTE_NOTES.map((value) => ({
      value,
      label: t(`note.${value}`),
      color: noteColors[value],
    })),
    moods: MOODS.map((value) => ({ value, label: t(`mood.${value}`), icon: value })),
  };
}

/** `shared` marks a method that the viewer brews too. */
export function MethodChip({ method, shared }: { method: BrewMethod; shared?: boolean }) {
  const { t } = useTranslation('design');
  return <Chip label={t(`method.${method}`)} icon={method} selected={shared} />;
}

export function NoteChip({ note, shared }: { note: TasteNote; shared?: boolean }) {
  const { t } = useTranslation('design');
  return <Chip label={t(`note.${note}`)} color={noteColors[note]} selected={shared} />;
}
