import { Line, Rect } from 'react-native-svg';
import { formatDay } from '@/rowing/dateLabels';
import type { Bar } from '@/rowing/volume';
import { formatCount, formatMeters, spoken } from '@/rowing/wording';
import { color } from '@/theme';
import { ChartFrame, useChartBox } from './ChartFrame';
import { volumeAxis } from './plot';

const BAR_SHARE = 0.72;
const EMPTY_BAR = 2;

interface Props {
  bars: Bar[];
  picked: Bar | undefined;
  goal: number | undefined;
  /** The date pattern along the axis. */
  pattern: string;
  nameOf(bar: Bar): string;
  onPick(bar: Bar): void;
}

export function VolumeChart({ bars, picked, goal, pattern, nameOf, onPick }: Props) {
  const { x, y, plotWidth } = useChartBox();
  const { ticks, yOf } = volumeAxis(Math.max(goal ?? 0, ...bars.map(({ meters }) => meters)));
  const count = bars.length;
  const middle = Math.floor(count / 2);
  const dateAt = (index: number, at: number) => {
    const bar = bars[index];
    return { x: at / count, label: bar ? formatDay(bar.start, pattern) : '' };
  };

  return (
    <ChartFrame
      ticks={ticks.map((meters) => ({
        y: yOf(meters),
        label: meters === 0 ? '0 m' : `${formatCount(meters / 1000)}k`,
      }))}
      dates={[dateAt(0, 0), dateAt(middle, middle + 0.5), dateAt(count - 1, count)]}
      stripTestID="trends-bar"
      strips={bars.map((bar, index) => ({
        from: index / count,
        to: (index + 1) / count,
        label: spoken(`${nameOf(bar)}, ${formatMeters(bar.meters)}`),
        onPress: () => onPick(bar),
      }))}
    >
      {bars.map((bar, index) => {
        const height = Math.max(y(1) - y(yOf(bar.meters)), EMPTY_BAR);
        return (
          <Rect
            key={bar.start}
            x={x((index + (1 - BAR_SHARE) / 2) / count)}
            y={y(1) - height}
            width={(plotWidth * BAR_SHARE) / count}
            height={height}
            rx={3}
            fill={bar === picked ? color.accent : color.bar}
          />
        );
      })}
      {goal !== undefined && (
        <Line
          x1={x(0)}
          x2={x(1)}
          y1={y(yOf(goal))}
          y2={y(yOf(goal))}
          stroke={color.text}
          strokeDasharray="3 4"
        />
      )}
    </ChartFrame>
  );
}
