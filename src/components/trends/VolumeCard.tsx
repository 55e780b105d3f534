import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { Caption, Text } from '@/components/ui/Text';
import { useLogState, usePieces, useToday } from '@/hooks/useLogbook';
import { useScreenFit } from '@/hooks/useScreenFit';
import { formatDay, weekLabel } from '@/rowing/dateLabels';
import { comparePeriods, volumePage, type Bar, type Period } from '@/rowing/volume';
import { formatCount, formatMeters, NO_VALUE, signed } from '@/rowing/wording';
import { weeklyGoalIn } from '@/state/athlete';
import { VolumeChart } from './VolumeChart';

const percent = (change: number | null) =>
  change === null ? NO_VALUE : signed(change, (size) => `${formatCount(size)}%`);

function Comparison({ period }: { period: Period }) {
  const { current, previous, change, changeSoFar, sameDay } = comparePeriods(
    usePieces(),
    period,
    useToday(),
  );
  const soFar = `last ${period} up to ${formatDay(sameDay, period === 'week' ? 'EEEE' : "'the' do")}`;
  return (
    <>
      <Readouts>
        <Readout label={`This ${period}`} value={formatCount(current)} testID="trends-current" />
        <Readout label={`Last ${period}`} value={formatCount(previous)} testID="trends-previous" />
        <Readout label="Change" value={percent(change)} testID="trends-change" />
      </Readouts>
      <Caption
        tone={changeSoFar !== null && changeSoFar > 0 ? 'pr' : 'muted'}
        testID="trends-so-far"
      >
        {changeSoFar === null ? `No meters ${soFar}` : `${percent(changeSoFar)} on ${soFar}`}
      </Caption>
    </>
  );
}

export function VolumeCard({ period }: { period: Period }) {
  const today = useToday();
  const goal = useLogState((state) =>
    period === 'week' ? weeklyGoalIn(state)?.target : undefined,
  );
  const [page, setPage] = useState(0);
  const [pickedStart, setPickedStart] = useState<string>();
  const { bars, earlier, later } = volumePage(
    usePieces(),
    period,
    today,
    useScreenFit().narrow ? 7 : 11,
    page,
  );
  const picked = bars.find(({ start }) => start === pickedStart) ?? bars.at(-1);
  const nameOf = ({ start }: Bar) =>
    period === 'week' ? weekLabel(start, today) : formatDay(start, 'MMM yyyy');

  return (
    <Card>
      <Comparison period={period} />
      <VolumeChart
        bars={bars}
        picked={picked}
        goal={goal}
        pattern={period === 'week' ? 'd MMM' : "MMM ''yy"}
        nameOf={nameOf}
        onPick={({ start }) => setPickedStart(start)}
      />
      {goal !== undefined && <Caption>Dashed line: your {formatMeters(goal)} goal</Caption>}
      <View style={styles.pager}>
        <Button
          iconOnly
          icon="chevron-back"
          label={`Earlier ${period}s`}
          disabled={earlier === null}
          onPress={() => setPage(earlier ?? page)}
          testID="trends-earlier"
        />
        {picked && (
          <View
            accessible
            role="status"
            aria-live="polite"
            style={styles.picked}
            testID="trends-picked"
          >
            <Text face="heading" align="center">
              {formatMeters(picked.meters)}
            </Text>
            <Caption align="center">{nameOf(picked)}</Caption>
          </View>
        )}
        <Button
          iconOnly
          icon="chevron-forward"
          label={`Later ${period}s`}
          disabled={page === 0}
          onPress={() => setPage(later)}
          testID="trends-later"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  picked: { flex: 1 },
});
