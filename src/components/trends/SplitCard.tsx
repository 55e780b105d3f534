import { useState } from 'react';
import { openBenchmark } from '@/components/piece/links';
import { BenchmarkChips } from '@/components/records/BenchmarkChips';
import { SettingRow } from '@/components/settings/SettingRow';
import { Card, RowCard } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { Eyebrow, Text } from '@/components/ui/Text';
import { usePieces, useToday } from '@/hooks/useLogbook';
import { BENCHMARK, BENCHMARK_IDS, type BenchmarkId } from '@/rowing/benchmarks';
import { dayOf } from '@/rowing/calendar';
import { formatTime } from '@/rowing/clock';
import { shortDate } from '@/rowing/dateLabels';
import { qualifying } from '@/rowing/prs';
import { formatGap, plural, signed } from '@/rowing/wording';
import { SplitChart } from './SplitChart';

const TWO_K_FIRST: BenchmarkId[] = ['2000m', ...BENCHMARK_IDS];

export function SplitCard() {
  const log = usePieces();
  const today = useToday();
  const [picked, setPicked] = useState<BenchmarkId>();
  const [testsOnly, setTestsOnly] = useState(false);
  const id = picked ?? TWO_K_FIRST.find((each) => qualifying(log, each).length > 0) ?? '2000m';
  const all = qualifying(log, id);
  const pieces = testsOnly ? all.filter(({ type }) => type === 'test') : all;
  const [latest, first] = [pieces[0], pieces.at(-1)];

  return (
    <>
      <Eyebrow heading={2}>Split trend</Eyebrow>
      <BenchmarkChips value={id} onPick={setPicked} testID="trends-benchmark" />
      <Card testID="trends-split">
        {latest && first ? (
          <>
            <Readouts>
              <Readout label="Latest" value={formatTime(latest.splitTenths)} />
              {latest !== first && (
                <Readout
                  label={`Since ${shortDate(dayOf(first.startedAt), today)}`}
                  value={signed(latest.splitTenths - first.splitTenths, formatGap)}
                  tone={latest.splitTenths < first.splitTenths ? 'pr' : 'text'}
                />
              )}
            </Readouts>
            <SplitChart pieces={pieces} />
          </>
        ) : (
          <Text tone="muted">
            No {BENCHMARK[id].label} {testsOnly ? 'tests' : 'pieces'} yet. Log one to start this
            line.
          </Text>
        )}
      </Card>
      <RowCard>
        <SettingRow
          icon="stopwatch-outline"
          title="Tests only"
          detail="Leave out steady pieces"
          checked={testsOnly}
          onPress={() => setTestsOnly(!testsOnly)}
          testID="trends-tests-only"
        />
        <SettingRow
          icon="list-outline"
          title="As a list"
          value={plural(all.length, 'piece')}
          onPress={() => openBenchmark(id)}
        />
      </RowCard>
    </>
  );
}
