import type { Taste } from '@bahane/domain';
import { union } from 'es-toolkit/array/union';
import { StyleSheet } from 'react-native';
import { MethodChip, NoteChip, Row } from '../../design';

interface TasteChipsProps {
  taste: Taste;
  /** What the viewer likes too. These come first, ticked. */
  shared: Taste;
  centred?: boolean;
}

export function TasteChips({ taste, shared, centred }: TasteChipsProps) {
  return (
    <Row wrap justify={centred ? 'center' : undefined} style={styles.chips}>
      {union(shared.methods, taste.methods).map((method) => (
        <MethodChip key={method} method={method} shared={shared.methods.includes(method)} />
      ))}
      {union(shared.tasteNotes, taste.tasteNotes).map((note) => (
        <NoteChip key={note} note={note} shared={shared.tasteNotes.includes(note)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 6 } });
