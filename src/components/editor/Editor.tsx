import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { FieldScroll } from '@/components/keypad/FieldScroll';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { hasReps, hasText, type Draft } from '@/draft/draft';
import { startEditing } from '@/draft/editing';
import { planSave, unrowedCount } from '@/draft/saving';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook, useToday } from '@/hooks/useLogbook';
import { dayOf } from '@/rowing/calendar';
import { dayLabel } from '@/rowing/dateLabels';
import type { Piece } from '@/rowing/piece';
import { unfinish } from '@/rowing/timer';
import { plural } from '@/rowing/wording';
import { closeDraft, keepDraft, saveDraft, type OpenedDraft } from '@/state/drafts';
import { stepRun } from '@/state/timer';
import { DraftKeypad } from './DraftKeypad';
import { EditorForm } from './EditorForm';
import { EditorContext } from './editorStore';
import { FillBar } from './FillBar';
import { StaleNotice } from './StaleNotice';

interface Props {
  draftKey: string;
  opened: OpenedDraft;
  onAddAnother(saved: Draft): void;
  onStartOver(): void;
}

interface Saving {
  piece: Piece;
  unrowed: number;
  another: boolean;
}

const worthKeeping = (draft: Draft, opened: OpenedDraft) =>
  (opened.resumed || opened.run !== null || draft !== opened.draft) && hasText(draft);

/** The life of one draft: kept as it is typed, then saved or discarded. */
export function Editor({ draftKey, opened, onAddAnother, onStartOver }: Props) {
  const { original } = opened;
  const book = useLogbook();
  const [store] = useState(() => createStore(() => startEditing(opened.draft)));
  const byReps = useStore(store, ({ draft }) => hasReps(draft));
  const day = useStore(store, ({ draft }) => dayOf(draft.startedAt));
  const today = useToday();
  // The date's chip can be behind the keypad, so any day but today is named up here.
  const newTitle = day === today ? 'New piece' : dayLabel(day, today);
  const guard = useLeaveGuard(useStore(store, ({ draft }) => worthKeeping(draft, opened)));
  const [asked, setAsked] = useState<Saving | null>(null);
  const closed = useRef(false);

  useEffect(
    () =>
      store.subscribe(({ draft }, before) => {
        if (closed.current || draft === before.draft) return;
        keepDraft(book, draftKey, worthKeeping(draft, opened) ? draft : null);
      }),
    [book, draftKey, opened, store],
  );

  async function finish({ piece, another }: Saving) {
    if (closed.current) return;
    closed.current = true;
    setAsked(null);
    await saveDraft(book, draftKey, piece);
    if (another) onAddAnother(store.getState().draft);
    else guard.leave(() => router.dismissTo('/'));
  }

  function save(another: boolean) {
    const { editing, piece } = planSave(store.getState(), original, book.services.now());
    const unrowed = unrowedCount(editing.draft);
    if (!piece) store.setState(editing);
    else if (unrowed > 0) setAsked({ piece, unrowed, another });
    else void finish({ piece, unrowed, another });
  }

  function resumeRun() {
    closed.current = true;
    keepDraft(book, draftKey, null);
    stepRun(book, unfinish);
    guard.leave(() => router.replace('/timer'));
  }

  function discard() {
    closed.current = true;
    closeDraft(book, draftKey);
    guard.proceed();
  }

  return (
    <EditorContext value={store}>
      <Screen testID="editor">
        <NavBar closes title={original ? 'Edit piece' : newTitle}>
          <Button look="accent" label="Save" onPress={() => save(false)} testID="editor-save" />
        </NavBar>
        <FieldScroll>
          <StaleNotice resumed={opened.resumed} onStartOver={onStartOver} />
          <EditorForm opened={opened} onResumeRun={resumeRun} />
          {!original && (
            <Button
              label="Save and add another"
              onPress={() => save(true)}
              testID="editor-save-another"
            />
          )}
        </FieldScroll>
        <DraftKeypad>{byReps && <FillBar />}</DraftKeypad>
      </Screen>
      {asked && (
        <Confirm
          harmless
          question={`Drop ${plural(asked.unrowed, 'rep')} with no result?`}
          detail={`The piece is saved with the ${asked.piece.reps.length} that you rowed.`}
          confirmLabel="Drop and save"
          cancelLabel="Keep editing"
          onConfirm={() => finish(asked)}
          onCancel={() => setAsked(null)}
        />
      )}
      {guard.asking && (
        <Confirm
          question={original ? 'Discard your changes?' : 'Discard this piece?'}
          detail={
            opened.run ? 'Its time and laps will be lost.' : 'What you typed has not been saved.'
          }
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={discard}
          onCancel={guard.stay}
        />
      )}
    </EditorContext>
  );
}
