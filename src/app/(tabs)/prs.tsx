import { PrBoard } from '@/components/records/PrBoard';
import { TabHeading } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { usePieces } from '@/hooks/useLogbook';
import { boardOf } from '@/rowing/prs';

export default function PrsRoute() {
  return (
    <Screen>
      <TabHeading eyebrow="Eight benchmarks" title="PRs" />
      <ScreenScroll>
        <PrBoard board={boardOf(usePieces())} />
      </ScreenScroll>
    </Screen>
  );
}
