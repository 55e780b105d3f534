import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Editor } from '@/components/editor/Editor';
import { Gone } from '@/components/shell/Gone';
import { useLogbook } from '@/hooks/useLogbook';
import { draftAfter, keepDraft, NEW_DRAFT, openDraft, type OpenedDraft } from '@/state/drafts';

function Drafts({ draftKey }: { draftKey: string }) {
  const book = useLogbook();
  const [{ opened, turn }, setCurrent] = useState(() => ({
    opened: openDraft(book, draftKey),
    turn: 0,
  }));
  const open = (next: OpenedDraft | null) => setCurrent({ opened: next, turn: turn + 1 });

  function startOver() {
    keepDraft(book, draftKey, null);
    open(openDraft(book, draftKey));
  }

  if (!opened) return <Gone what="piece" />;
  return (
    <Editor
      key={turn}
      draftKey={draftKey}
      opened={opened}
      onAddAnother={(saved) => open(draftAfter(book, saved))}
      onStartOver={startOver}
    />
  );
}

export default function EditorRoute() {
  const { draft = NEW_DRAFT } = useLocalSearchParams<{ draft?: string }>();
  return <Drafts key={draft} draftKey={draft} />;
}
