import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { RunSetup } from '@/components/timer/RunSetup';
import { RunView } from '@/components/timer/RunView';
import { Confirm } from '@/components/ui/Confirm';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { BENCHMARK, findBenchmark } from '@/rowing/benchmarks';
import { draftKey } from '@/state/drafts';
import { discardRun } from '@/state/timer';

export default function TimerRoute() {
  const book = useLogbook();
  const preset = findBenchmark(useLocalSearchParams<{ benchmark?: string }>().benchmark);
  const running = useLogState(({ run }) => run?.benchmarkId);
  const finishedId = useLogState(({ run }) => (run?.phase === 'finished' ? run.id : null));
  const guard = useLeaveGuard(running !== undefined && !finishedId);

  useEffect(() => {
    if (finishedId)
      router.replace({ pathname: '/editor', params: { draft: draftKey('timer', finishedId) } });
  }, [finishedId]);

  return (
    <Screen testID="timer">
      <NavBar closes title={running ? `${BENCHMARK[running].label} test` : 'Timer'} />
      {running ? <RunView benchmarkId={running} /> : <RunSetup preset={preset?.id ?? '2000m'} />}
      {guard.asking && !finishedId && (
        <Confirm
          question="Discard this run?"
          detail="The clock is still running. Its time and laps will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep rowing"
          onConfirm={() => {
            discardRun(book);
            guard.proceed();
          }}
          onCancel={guard.stay}
        />
      )}
    </Screen>
  );
}
