import { router } from 'expo-router';
import { useState } from 'react';
import { openEditor } from '@/components/piece/links';
import { ProGate } from '@/components/pro/ProGate';
import { SplitCard } from '@/components/trends/SplitCard';
import { VolumeCard } from '@/components/trends/VolumeCard';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { TabHeading } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Switcher } from '@/components/ui/Switcher';
import { useLogState } from '@/hooks/useLogbook';
import type { Period } from '@/rowing/volume';

const PERIODS = { week: 'Week', month: 'Month' };

export default function TrendsRoute() {
  const empty = useLogState(({ pieces }) => pieces.length === 0);
  const [period, setPeriod] = useState<Period>('week');
  return (
    <Screen>
      <TabHeading eyebrow="Volume and pace" title="Trends">
        <Button
          icon="flag-outline"
          label="Goals"
          onPress={() => router.navigate('/goals')}
          testID="trends-goals"
        />
      </TabHeading>
      <ProGate overTabs>
        <ScreenScroll>
          {empty ? (
            <Blank
              icon="stats-chart"
              title="Log pieces to see trends"
              detail="Your meters and your splits are charted here."
              testID="trends-empty"
            >
              <Button look="accent" label="Log a piece" onPress={openEditor} />
            </Blank>
          ) : (
            <>
              <Switcher
                label="Period"
                options={PERIODS}
                value={period}
                onChange={setPeriod}
                testID="trends-period"
              />
              <VolumeCard key={period} period={period} />
              <SplitCard />
            </>
          )}
        </ScreenScroll>
      </ProGate>
    </Screen>
  );
}
