import { AdjustedSplit, HeartRate } from '@/components/piece/BodyReadouts';
import { openWorkout } from '@/components/piece/links';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { hasReps } from '@/draft/draft';
import { soundValue } from '@/draft/row';
import { pieceOf } from '@/draft/toPiece';
import { usePieces } from '@/hooks/useLogbook';
import { formatTime } from '@/rowing/clock';
import { gapBetween, rivalsOf } from '@/rowing/history';
import type { Piece } from '@/rowing/piece';
import { formatCount, formatMeters, NO_VALUE, plural } from '@/rowing/wording';
import { useEditing } from './editorStore';

function Versus({ name, piece, other }: { name: string; piece: Piece; other: Piece | undefined }) {
  if (!other) return null;
  const { text, unit, faster } = gapBetween(piece, other);
  return (
    <Readout
      label={`Vs ${name}`}
      value={text}
      aside={unit.trim()}
      tone={faster ? 'pr' : 'text'}
      testID={`editor-vs-${name}`}
    />
  );
}

/** What the figures typed so far amount to. */
export function Summary({ original }: { original: Piece | undefined }) {
  const draft = useEditing((editing) => editing.draft);
  const log = usePieces();
  // Not yet created, so it sorts after every piece that shares its start.
  const piece = pieceOf(draft, original, Number.MAX_SAFE_INTEGER);
  const bpm = soundValue(draft.piece, 'heartRate');
  const isSet = hasReps(draft);
  const rivals =
    piece && (!isSet || piece.reps.length === draft.reps.length) ? rivalsOf(piece, log) : null;

  return (
    <Card testID="editor-summary">
      <Readouts>
        {isSet && (
          <>
            <Readout
              label="Distance"
              value={piece ? formatMeters(piece.distanceM) : NO_VALUE}
              testID="editor-total-distance"
            />
            <Readout
              label="Time"
              value={piece ? formatTime(piece.timeTenths) : NO_VALUE}
              testID="editor-total-time"
            />
            <Readout
              label="Split"
              value={piece ? formatTime(piece.splitTenths) : NO_VALUE}
              testID="editor-total-split"
            />
          </>
        )}
        <Readout
          label="Watts"
          value={piece ? formatCount(piece.watts) : NO_VALUE}
          testID="editor-watts"
        />
        {piece && <AdjustedSplit piece={piece} testID="editor-adjusted" />}
        {bpm !== null && <HeartRate bpm={bpm} testID="editor-heart" />}
        {piece && <Versus name="last" piece={piece} other={rivals?.last} />}
        {piece && <Versus name="best" piece={piece} other={rivals?.best} />}
      </Readouts>
      {piece && rivals && rivals.others.length > 0 && (
        <Button
          label={`See ${plural(rivals.others.length, 'other attempt')}`}
          face="smallStrong"
          onPress={() => openWorkout(piece, 'editor')}
          testID="editor-history"
        />
      )}
    </Card>
  );
}
