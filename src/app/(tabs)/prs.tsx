import { router } from 'expo-router';
import { useState } from 'react';
import { PrBoard } from '@/components/records/PrBoard';
import { Button } from '@/components/ui/Button';
import { RowCard } from '@/components/ui/Card';
import { TabHeading } from '@/components/ui/Headings';
import { IconPlate } from '@/components/ui/Icon';
import { Line } from '@/components/ui/Line';
import { CHEVRON, ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { Eyebrow, Text } from '@/components/ui/Text';
import { usePieces, useToday } from '@/hooks/useLogbook';
import { totalMeters } from '@/rowing/figures';
import { boardOf } from '@/rowing/prs';
import { seasonOf } from '@/rowing/season';
import { formatMeters } from '@/rowing/wording';

const SPANS = { all: 'All time', season: 'This season' };

export default function PrsRoute() {
  const log = usePieces();
  const today = useToday();
  const [span, setSpan] = useState<keyof typeof SPANS>('all');
  const season = span === 'season' ? seasonOf(log, today) : null;

  return (
    <Screen>
      <TabHeading eyebrow="Eight benchmarks" title="PRs">
        <Button
          icon="stopwatch-outline"
          label="Timer"
          onPress={() => router.navigate('/timer')}
          testID="prs-timer"
        />
      </TabHeading>
      <ScreenScroll>
        <Switcher label="Span" options={SPANS} value={span} onChange={setSpan} testID="prs-span" />
        {season && (
          <Line spread testID="prs-season">
            <Eyebrow>Season {season.label}</Eyebrow>
            <Text face="strong">{formatMeters(totalMeters(season.pieces))}</Text>
          </Line>
        )}
        <PrBoard board={boardOf(season?.pieces ?? log)} />
        <RowCard>
          <ListRow
            leading={<IconPlate name="speedometer" tone="activeTab" />}
            title="Pace guide"
            detail="Watts, training splits and estimates"
            trailing={CHEVRON}
            onPress={() => router.navigate('/pace')}
            testID="prs-pace"
          />
        </RowCard>
      </ScreenScroll>
    </Screen>
  );
}
