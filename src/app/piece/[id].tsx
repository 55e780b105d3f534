import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { PieceDetail } from '@/components/piece/PieceDetail';
import { Gone } from '@/components/shell/Gone';
import { goBack } from '@/components/ui/Headings';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { closeDraft, draftKey } from '@/state/drafts';
import { deletePiece, pieceIn } from '@/state/pieces';

export default function PieceRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const book = useLogbook();
  const piece = useLogState((state) => pieceIn(state, id));
  const [deleted, setDeleted] = useState(false);

  if (!piece) return deleted ? null : <Gone what="piece" />;
  return (
    <PieceDetail
      piece={piece}
      onDelete={() => {
        setDeleted(true);
        closeDraft(book, draftKey('edit', id));
        void deletePiece(book, piece).then(goBack);
      }}
    />
  );
}
