import { format } from 'date-fns/format';
import { Circle, Path, Polyline } from 'react-native-svg';
import { openPiece } from '@/components/piece/links';
import { Caption } from '@/components/ui/Text';
import { useToday } from '@/hooks/useLogbook';
import { dayOf } from '@/rowing/calendar';
import { formatTime, formatWholeSeconds } from '@/rowing/clock';
import { shortDate } from '@/rowing/dateLabels';
import type { Log } from '@/rowing/piece';
import { bestOf } from '@/rowing/prs';
import { spoken } from '@/rowing/wording';
import { color, space } from '@/theme';
import { ChartFrame, useChartBox } from './ChartFrame';
import { splitPlot } from './plot';

/** The end strips reach past the plot, so that the first and last dots are covered whole. */
const OVERHANG = 0.04;

function datePattern(days: number): string {
  if (days < 2) return 'EEE HH:mm';
  return days < 180 ? 'd MMM' : "MMM ''yy";
}

export function SplitChart({ pieces }: { pieces: Log }) {
  const today = useToday();
  const { x, y, plotWidth } = useChartBox();
  const { points, ticks, yOf, days, momentAt } = splitPlot(
    pieces,
    Math.floor(plotWidth / space.md),
  );
  const places = points.map((point) => `${x(point.x)},${y(point.y)}`);
  const fastest = bestOf(points.map(({ piece }) => piece));
  const best = points.find(({ piece }) => piece === fastest);

  const strips = points.map(({ piece, x: at }, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    return {
      from: before ? (before.x + at) / 2 : -OVERHANG,
      to: after ? (after.x + at) / 2 : 1 + OVERHANG,
      label: spoken(
        `${shortDate(dayOf(piece.startedAt), today)}, split ${formatTime(piece.splitTenths)}`,
      ),
      onPress: () => openPiece(piece),
    };
  });

  return (
    <>
      <ChartFrame
        ticks={ticks.map((split) => ({ y: yOf(split), label: formatWholeSeconds(split) }))}
        dates={[0, 0.5, 1].map((at) => ({ x: at, label: format(momentAt(at), datePattern(days)) }))}
        strips={strips}
        stripTestID="trends-point"
      >
        <Polyline
          points={places.join(' ')}
          fill="none"
          stroke={color.calculated}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {/* Every dot is a round cap of one path, which is far cheaper than a view each. */}
        <Path
          d={places.map((place) => `M${place}h0.01`).join('')}
          stroke={color.calculated}
          strokeWidth={7}
          strokeLinecap="round"
        />
        {best && <Circle cx={x(best.x)} cy={y(best.y)} r={6} fill={color.pr} />}
      </ChartFrame>
      <Caption>
        Faster is higher, and the large dot is the best.
        {points.length < pieces.length && ' Where pieces crowd, the fastest is shown.'}
      </Caption>
    </>
  );
}
