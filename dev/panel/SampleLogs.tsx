import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import { Eyebrow } from '@/components/ui/Text';
import { useLogbook } from '@/hooks/useLogbook';
import { plural } from '@/rowing/wording';
import { commit } from '@/state/commit';
import { flushAndReport } from '@/state/toast';
import { ONE_SEASON, sampleLog, TEN_YEARS } from '../sampleLog';
import { clearBrowser } from '../standins/inBrowser';

export function SampleLogs({ onDone }: { onDone(): void }) {
  const book = useLogbook();

  async function load(span: typeof ONE_SEASON) {
    commit(book, sampleLog(span, book.services.now(), span.count), 'restore');
    await flushAndReport(book, { tone: 'plain', title: `Loaded ${plural(span.count, 'piece')}` });
    onDone();
  }

  async function clear() {
    await book.flush();
    await clearBrowser();
    window.location.assign('/');
  }

  return (
    <>
      <Eyebrow>Generated log</Eyebrow>
      <Line>
        <Button grow label="One season" onPress={() => load(ONE_SEASON)} testID="dev-season" />
        <Button grow label="Ten years" onPress={() => load(TEN_YEARS)} testID="dev-ten-years" />
        <Button
          grow
          look="destructive"
          label="Clear everything"
          onPress={clear}
          testID="dev-clear"
        />
      </Line>
    </>
  );
}
