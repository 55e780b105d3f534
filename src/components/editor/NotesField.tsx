import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { InView } from '@/components/keypad/FieldScroll';
import { ErrorText, Eyebrow } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { notesFault } from '@/draft/problems';
import type { Piece } from '@/rowing/piece';
import { size, space } from '@/theme';
import { useEditing, useEditorActions } from './editorStore';

export function NotesField({ original }: { original: Piece | undefined }) {
  const notes = useEditing(({ draft }) => draft.notes);
  const stoppedSave = useEditing(({ refused, focus }) => refused && !focus);
  const { change, focus } = useEditorActions();
  const [typing, setTyping] = useState(false);
  const fault = notesFault(notes, original);

  return (
    <InView active={typing || (stoppedSave && fault !== null)} style={styles.notes}>
      <Eyebrow>Notes</Eyebrow>
      <TextField
        multiline
        autoFocus={notes === ''}
        label="Notes"
        placeholder="How did it feel?"
        value={notes}
        invalid={fault !== null}
        onChangeText={(text) => change((draft) => ({ ...draft, notes: text }))}
        onFocusChange={(focused) => {
          setTyping(focused);
          if (focused) focus(null);
        }}
        style={styles.input}
        testID="editor-notes"
      />
      {fault && <ErrorText testID="editor-notes-error">{fault}</ErrorText>}
    </InView>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.xs },
  input: { minHeight: 2 * size.touch, maxHeight: 3 * size.control, textAlignVertical: 'top' },
});
