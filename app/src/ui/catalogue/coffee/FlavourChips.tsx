import { tasteNoteOfFlavour } from '@bahane/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { Chip, noteColors, Row } from '../../design';

/** A bag's flavours, each in the colour of the taste note that it belongs to. */
export function FlavourChips({ flavours }: { flavours: string[] }) {
  if (flavours.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {uniq(flavours).map((flavour) => {
        const note = tasteNoteOfFlavour(flavour);
        return <Chip key={flavour} label={flavour} color={note ? noteColors[note] : undefined} />;
      })}
    </Row>
  );
}
