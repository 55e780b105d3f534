import { Readout } from '@/components/ui/Readout';
import { useLogState, useToday } from '@/hooks/useLogbook';
import { weightAdjusted } from '@/rowing/athlete';
import { formatTime } from '@/rowing/clock';
import type { Piece } from '@/rowing/piece';
import { planOf } from '@/rowing/plan';
import { formatResult } from '@/rowing/stretch';
import { maxHeartRate, zoneOf } from '@/rowing/zones';
import { profileIn } from '@/state/athlete';

export function AdjustedSplit({ piece, testID }: { piece: Piece; testID: string }) {
  const { weightKg } = useLogState(profileIn);
  if (weightKg === null) return null;
  return (
    <Readout
      label="Adjusted"
      value={formatTime(weightAdjusted(piece, weightKg).splitTenths)}
      testID={testID}
    />
  );
}

export function AdjustedResult({ piece }: { piece: Piece }) {
  const { weightKg } = useLogState(profileIn);
  const plan = planOf(piece);
  if (weightKg === null || plan.shape !== 'single') return null;
  const { kind } = plan.stretch;
  return (
    <Readout
      label={kind === 'distance' ? 'Adj. time' : 'Adj. meters'}
      value={formatResult(weightAdjusted(piece, weightKg), kind)}
    />
  );
}

export function HeartRate({ bpm, testID }: { bpm: number; testID: string }) {
  const max = maxHeartRate(useLogState(profileIn), useToday());
  return (
    <Readout
      label="Heart"
      value={`${bpm}`}
      aside={max ? zoneOf(bpm, max) : 'bpm'}
      testID={testID}
    />
  );
}
