import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Caption } from '@/components/ui/Text';
import { BENCHMARKS } from '@/rowing/benchmarks';
import { formatTime } from '@/rowing/clock';
import { estimate, trainingSplits } from '@/rowing/paces';
import { formatResult } from '@/rowing/stretch';
import { formatSplit, formatWatts } from '@/rowing/wording';

export function TwoKTables({ twoKTenths }: { twoKTenths: number }) {
  return (
    <>
      <RowCard title="Training splits">
        {trainingSplits(twoKTenths).map(({ seconds, splitTenths, watts }) => (
          <ListRow
            key={seconds}
            title={`2k + ${seconds} s`}
            value={formatTime(splitTenths)}
            valueDetail={formatWatts(watts)}
            testID={`pace-plus-${seconds}`}
          />
        ))}
      </RowCard>
      <RowCard title="Estimates">
        {BENCHMARKS.map((benchmark) => {
          const figures = estimate(benchmark, twoKTenths);
          return (
            <ListRow
              key={benchmark.id}
              title={benchmark.label}
              detail={benchmark.id === '2000m' ? 'Your 2k' : 'Estimate'}
              value={formatResult(figures, benchmark.kind)}
              valueTone="calculated"
              valueDetail={formatSplit(figures.splitTenths)}
              testID={`pace-estimate-${benchmark.id}`}
            />
          );
        })}
      </RowCard>
      <Caption>
        Estimates follow Paul's law: 5 s per 500 m slower for each doubling of the distance.
      </Caption>
    </>
  );
}
