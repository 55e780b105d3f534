import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { formatDuration, formatTime } from '@/rowing/clock';
import { restTenthsOf, type Piece } from '@/rowing/piece';
import { formatCount, formatMeters } from '@/rowing/wording';
import { AdjustedResult, AdjustedSplit, HeartRate } from './BodyReadouts';

export function PieceFigures({ piece }: { piece: Piece }) {
  const { strokeRate, avgHr, dragFactor } = piece;
  const rest = restTenthsOf(piece);
  return (
    <Card>
      <Readouts>
        <Readout label="Distance" value={formatMeters(piece.distanceM)} testID="detail-distance" />
        <Readout label="Time" value={formatTime(piece.timeTenths)} testID="detail-time" />
        <Readout label="Split" value={formatTime(piece.splitTenths)} testID="detail-split" />
        <Readout label="Watts" value={formatCount(piece.watts)} testID="detail-watts" />
        {strokeRate !== null && (
          <Readout label="Rate" value={`${strokeRate}`} aside="spm" testID="detail-rate" />
        )}
        {avgHr !== null && <HeartRate bpm={avgHr} testID="detail-heart" />}
        {dragFactor !== null && (
          <Readout label="Drag" value={`${dragFactor}`} testID="detail-drag" />
        )}
        {rest > 0 && <Readout label="Rest" value={formatDuration(rest)} testID="detail-rest" />}
        <AdjustedSplit piece={piece} testID="detail-adjusted" />
        <AdjustedResult piece={piece} />
      </Readouts>
    </Card>
  );
}
