import { useState } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { NavBar, Title } from '@/components/ui/Headings';
import { Line } from '@/components/ui/Line';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Caption, Eyebrow, Text } from '@/components/ui/Text';
import { useLogbook, usePieces, useToday } from '@/hooks/useLogbook';
import { momentLabel } from '@/rowing/dateLabels';
import { TYPE_LABEL, type Piece, type Source } from '@/rowing/piece';
import { boardOf, prsHeldBy } from '@/rowing/prs';
import { formatMeters } from '@/rowing/wording';
import { workoutName } from '@/rowing/workoutName';
import { draftKey } from '@/state/drafts';
import { sharePiece } from '@/state/pieces';
import { openEditor } from './links';
import { PieceFigures } from './PieceFigures';
import { RepBars } from './RepBars';
import { Standing } from './Standing';

const SOURCE_LINE: Record<Source, string> = {
  manual: 'Typed in',
  timer: 'Rowed with the timer',
  import: 'Imported from a logbook',
};

export function PieceDetail({ piece, onDelete }: { piece: Piece; onDelete(): void }) {
  const book = useLogbook();
  const today = useToday();
  const prs = prsHeldBy(piece, boardOf(usePieces()));
  const [asking, setAsking] = useState(false);

  return (
    <Screen testID="detail">
      <NavBar title={TYPE_LABEL[piece.type]}>
        <Button
          iconOnly
          look="bare"
          icon="share-outline"
          label="Share"
          onPress={() => sharePiece(book, piece)}
          testID="detail-share"
        />
        <Button
          iconOnly
          look="bareDestructive"
          icon="trash-outline"
          label="Delete"
          onPress={() => setAsking(true)}
          testID="detail-delete"
        />
      </NavBar>
      <ScreenScroll>
        <Title eyebrow={momentLabel(piece.startedAt, today)} title={workoutName(piece)} />
        {prs.length > 0 && (
          <Line testID="detail-pr">
            {prs.map(({ id, label }) => (
              <Badge key={id} label={`${label} PR`} tone="pr" />
            ))}
          </Line>
        )}
        <PieceFigures piece={piece} />
        {piece.type === 'intervals' && <RepBars piece={piece} />}
        <Standing piece={piece} />
        {piece.notes !== '' && (
          <Card>
            <Eyebrow>Notes</Eyebrow>
            <Text selectable testID="detail-notes">
              {piece.notes}
            </Text>
          </Card>
        )}
        <Line>
          <Button
            grow
            label="Edit"
            onPress={() => openEditor(draftKey('edit', piece.id))}
            testID="detail-edit"
          />
          <Button
            grow
            look="accent"
            icon="refresh"
            label="Row again"
            onPress={() => openEditor(draftKey('again', piece.id))}
            testID="detail-again"
          />
        </Line>
        <Caption align="center" testID="detail-source">
          {SOURCE_LINE[piece.source]}
          {piece.importedSet?.name ? ` as ${piece.importedSet.name}` : null}
        </Caption>
      </ScreenScroll>
      {asking && (
        <Confirm
          question="Delete this piece?"
          detail={`Its ${formatMeters(piece.distanceM)} come off your totals. This cannot be undone.`}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={onDelete}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
