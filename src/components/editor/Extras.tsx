import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { Line } from '@/components/ui/Line';
import { PIECE_ROW, textIn } from '@/draft/row';
import type { Piece } from '@/rowing/piece';
import { DateChips } from './DateChips';
import { useEditorActions, useEditorStore } from './editorStore';
import { NotesField } from './NotesField';
import { PieceField } from './PieceFields';

const EXTRAS = [
  { field: 'rate', label: 'Rate', id: 'rate' },
  { field: 'heartRate', label: 'Heart rate', id: 'heart-rate' },
  { field: 'drag', label: 'Drag', id: 'drag' },
  { field: 'notes', label: 'Notes', id: 'notes' },
] as const;

/** The date, and the optional fields, which stay folded into chips until they are wanted. */
export function Extras({ original }: { original: Piece | undefined }) {
  const store = useEditorStore();
  const { focus } = useEditorActions();
  const [open, setOpen] = useState(() => {
    const { piece, notes } = store.getState().draft;
    return EXTRAS.filter(({ field }) => (field === 'notes' ? notes : textIn(piece, field)) !== '');
  });

  return (
    <>
      <Line>
        <DateChips isNew={!original} />
        {EXTRAS.filter((extra) => !open.includes(extra)).map((extra) => (
          <Chip
            key={extra.id}
            label={`+ ${extra.label}`}
            spokenLabel={`Add ${extra.label.toLowerCase()}`}
            testID={`editor-add-${extra.id}`}
            onPress={() => {
              setOpen([...open, extra]);
              focus(extra.field === 'notes' ? null : { row: PIECE_ROW, field: extra.field });
            }}
          />
        ))}
      </Line>
      {open.map(({ field, id }) =>
        field === 'notes' ? (
          <NotesField key={id} original={original} />
        ) : (
          <PieceField key={id} field={field} testID={`editor-${id}`} />
        ),
      )}
    </>
  );
}
