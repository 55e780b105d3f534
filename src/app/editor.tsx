import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Editor } from '@/components/editor/Editor';
import { Gone } from '@/components/shell/Gone';
import { blankDraft, draftOfPiece } from '@/draft/draft';
import { useLogbook } from '@/hooks/useLogbook';
import { pieceIn } from '@/state/pieces';

export default function EditorRoute() {
  const { edit } = useLocalSearchParams<{ edit?: string }>();
  const { getState, services } = useLogbook();
  const [original] = useState(() => (edit ? pieceIn(getState(), edit) : undefined));
  const [opened] = useState(() =>
    original
      ? draftOfPiece(original, services.now())
      : blankDraft(services.newId(), services.now()),
  );
  return edit && !original ? <Gone what="piece" /> : <Editor opened={opened} original={original} />;
}
