import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { Caption } from '@/components/ui/Text';
import type { Tally } from '@/csv/preview';
import { totalMeters } from '@/rowing/figures';
import { formatCount, formatMeters } from '@/rowing/wording';
import { TRANSFERS, type TransferKind } from './useTransfer';

export function TransferResult({
  kind,
  tally: { counts, pieces },
}: {
  kind: TransferKind;
  tally: Tally;
}) {
  const rows = Object.values(counts).reduce((sum, count) => sum + count);
  const meters = totalMeters(pieces);
  const restMeters = pieces.reduce(
    (sum, { importedSet }) => sum + (importedSet?.restDistanceM ?? 0),
    0,
  );
  const showsRest = kind === 'import' && restMeters > 0;
  return (
    <>
      <Card role="status" testID={`${kind}-result`}>
        <Readouts>
          <Readout
            label={TRANSFERS[kind].done}
            value={formatCount(counts.new)}
            tone={counts.new > 0 ? 'pr' : 'text'}
          />
          <Readout label="Skipped" value={formatCount(rows - counts.new - counts.unreadable)} />
          <Readout label="Errors" value={formatCount(counts.unreadable)} />
        </Readouts>
        <Readouts>
          <Readout label="Added" value={formatMeters(meters)} />
          {showsRest && (
            <Readout label="With rest meters" value={formatMeters(meters + restMeters)} />
          )}
        </Readouts>
        {showsRest && (
          <Caption>
            Concept2's lifetime total counts the meters rowed during rests. Your odometer counts
            work only.
          </Caption>
        )}
      </Card>
      <Button
        look="accent"
        label="See your PRs"
        onPress={() => router.dismissTo('/prs')}
        testID={`${kind}-see-prs`}
      />
    </>
  );
}
