import { Chip } from '@/components/ui/Chip';
import { Line } from '@/components/ui/Line';
import { BENCHMARKS, type BenchmarkId } from '@/rowing/benchmarks';

interface Props {
  value: BenchmarkId | null;
  onPick(id: BenchmarkId): void;
  /** Each chip gets this and its benchmark as its test id. */
  testID: string;
}

export function BenchmarkChips({ value, onPick, testID }: Props) {
  return (
    <Line role="radiogroup" aria-label="Benchmark">
      {BENCHMARKS.map(({ id, nickname }) => (
        <Chip
          key={id}
          quarter
          label={nickname}
          chosen={id === value}
          onPress={() => onPick(id)}
          testID={`${testID}-${id}`}
        />
      ))}
    </Line>
  );
}
