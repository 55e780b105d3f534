import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Editor } from '@/components/editor/Editor';
import { Gone } from '@/components/shell/Gone';
import { useLogbook } from '@/hooks/useLogbook';
import { draftAfter, NEW_DRAFT, openDraft } from '@/state/drafts';

function Drafts({ draftKey }: { draftKey: string }) {
  const book = useLogbook();
  const [opened, setOpened] = useState(() => openDraft(book, draftKey));
  if (!opened) return <Gone what="piece" />;
  return (
    <Editor
      key={opened.draft.pieceId}
      draftKey={draftKey}
      opened={opened}
      onAddAnother={(saved) => setOpened(draftAfter(book, saved))}
    />
  );
}

export default function EditorRoute() {
  const { draft = NEW_DRAFT } = useLocalSearchParams<{ draft?: string }>();
  return <Drafts key={draft} draftKey={draft} />;
}
