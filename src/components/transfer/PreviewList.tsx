import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardList } from '@/components/ui/CardList';
import { Readout, Readouts } from '@/components/ui/Readout';
import { Eyebrow } from '@/components/ui/Text';
import {
  isIncluded,
  isOptional,
  tally,
  type Outcome,
  type PreviewRow,
  type Tally,
} from '@/csv/preview';
import { groupBy } from '@/rowing/groupBy';
import { formatCount, plural } from '@/rowing/wording';
import { PrChanges } from './PrChanges';
import { PreviewLine } from './PreviewLine';
import { TRANSFERS, type TransferKind } from './useTransfer';

const LABELS: Record<Outcome, string> = {
  new: 'New',
  duplicate: 'Duplicate',
  likelyDuplicate: 'Likely duplicate',
  withoutReps: 'Without reps',
  missing: 'Missing',
  otherMachine: 'Other machine',
  unreadable: 'Unreadable',
};

const COUNTED: Record<TransferKind, Outcome[]> = {
  import: ['new', 'duplicate', 'missing', 'unreadable', 'otherMachine', 'likelyDuplicate'],
  restore: ['new', 'duplicate', 'unreadable', 'withoutReps'],
};

/** Rows that need a look come first. */
const LISTED: Outcome[] = [
  'likelyDuplicate',
  'withoutReps',
  'unreadable',
  'missing',
  'otherMachine',
  'new',
  'duplicate',
];

function confirmLabel(verb: string, { pieces, records }: Tally): string {
  if (pieces.length > 0) return `${verb} ${plural(pieces.length, 'piece')}`;
  return records.length > 0 ? verb : 'Finish with nothing new';
}

interface Props {
  kind: TransferKind;
  rows: PreviewRow[];
  severalFiles: boolean;
  refusals: ReactNode;
  pickButton: ReactNode;
  onConfirm(tally: Tally): void;
}

export function PreviewList({ kind, rows, severalFiles, refusals, pickButton, onConfirm }: Props) {
  const [included, setIncluded] = useState<ReadonlySet<string>>(new Set());
  const total = tally(rows, included);
  const groups = groupBy(rows, ({ outcome }) => outcome);

  function toggle({ record }: PreviewRow) {
    if (!record) return;
    const next = new Set(included);
    if (!next.delete(record.id)) next.add(record.id);
    setIncluded(next);
  }

  return (
    <CardList
      items={LISTED.flatMap((outcome) => groups.get(outcome) ?? [])}
      keyOf={(_, index) => `${index}`}
      renderRow={(row) => (
        <PreviewLine
          row={row}
          nameFile={severalFiles}
          included={isIncluded(row, included)}
          onToggle={() => toggle(row)}
        />
      )}
    >
      {refusals}
      <Card testID={`${kind}-preview`}>
        <Readouts>
          {COUNTED[kind]
            .filter((outcome) => !isOptional({ outcome }) || groups.has(outcome))
            .map((outcome) => (
              <Readout
                key={outcome}
                label={LABELS[outcome]}
                value={formatCount(total.counts[outcome])}
                testID={`${kind}-count-${outcome}`}
              />
            ))}
        </Readouts>
      </Card>
      <Button
        look="accent"
        label={confirmLabel(TRANSFERS[kind].verb, total)}
        onPress={() => onConfirm(total)}
        testID={`${kind}-confirm`}
      />
      {pickButton}
      <PrChanges pieces={total.pieces} />
      <Eyebrow heading={2}>{plural(rows.length, 'row')}</Eyebrow>
    </CardList>
  );
}
