import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { FieldScroll } from '@/components/keypad/FieldScroll';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { hasText, type Draft } from '@/draft/draft';
import { reshape, startEditing } from '@/draft/editing';
import { planSave } from '@/draft/saving';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook } from '@/hooks/useLogbook';
import { TYPE_LABEL, type Piece } from '@/rowing/piece';
import { savePiece } from '@/state/pieces';
import { BenchmarkPick, MissedBenchmark } from './BenchmarkPick';
import { DraftKeypad } from './DraftKeypad';
import { EditorContext } from './editorStore';
import { Extras } from './Extras';
import { FigureFields } from './PieceFields';
import { Summary } from './Summary';

export function Editor({ opened, original }: { opened: Draft; original: Piece | undefined }) {
  const book = useLogbook();
  const [store] = useState(() => createStore(() => startEditing(opened)));
  const type = useStore(store, ({ draft }) => draft.type);
  const guard = useLeaveGuard(useStore(store, ({ draft }) => draft !== opened && hasText(draft)));
  const saving = useRef(false);

  async function save() {
    if (saving.current) return;
    const { editing, piece } = planSave(store.getState(), original, book.services.now());
    if (!piece) return store.setState(editing);
    saving.current = true;
    await savePiece(book, piece);
    guard.leave(() => router.dismissTo('/'));
  }

  return (
    <EditorContext value={store}>
      <Screen testID="editor">
        <NavBar closes title={original ? 'Edit piece' : 'New piece'}>
          <Button look="accent" label="Save" onPress={save} testID="editor-save" />
        </NavBar>
        <FieldScroll>
          <Switcher
            label="Type"
            options={TYPE_LABEL}
            value={type}
            testID="editor-type"
            onChange={(next) =>
              store.setState((editing) => reshape(editing, (draft) => ({ ...draft, type: next })))
            }
          />
          {type === 'test' && <BenchmarkPick />}
          <FigureFields area="editor" />
          <MissedBenchmark />
          <Summary />
          <Extras original={original} />
        </FieldScroll>
        <DraftKeypad />
      </Screen>
      {guard.asking && (
        <Confirm
          question="Discard what you typed?"
          detail="It has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.proceed}
          onCancel={guard.stay}
        />
      )}
    </EditorContext>
  );
}
