import { formatDuration, formatTime, SECOND } from '@/rowing/clock';
import { restTenthsOf, type Log, type Piece } from '@/rowing/piece';
import { planOf } from '@/rowing/plan';
import type { Stretch } from '@/rowing/stretch';

const HEADER =
  '"Log ID",Date,Description,"Work Time (Formatted)","Work Time (Seconds)","Rest Time (Formatted)","Rest Time (Seconds)","Work Distance","Rest Distance","Stroke Rate/Cadence","Stroke Count",Pace,"Avg Watts",Cal/Hour,"Total Cal","Avg Heart Rate","Drag Factor",Age,Weight,Type,Ranked,Comments,"Date Entered"';

const stretchName = ({ kind, value }: Stretch) =>
  kind === 'distance' ? `${value}m` : formatDuration(value);

function describe(piece: Piece): string {
  const plan = planOf(piece);
  if (plan.shape !== 'set') return plan.shape === 'single' ? stretchName(plan.stretch) : plan.name;
  const [rep = ''] = plan.steps.map(
    (step) => `${stretchName(step)}/${formatDuration(step.restSec * SECOND)}r`,
  );
  return `${plan.steps.length}x${rep}`;
}

/** Pieces as the Concept2 logbook exports them today. */
export function sampleLogbook(log: Log, firstId = 50_000_000): string {
  const rows = log.map((piece, index) => {
    const rest = restTenthsOf(piece);
    const seconds = piece.timeTenths / SECOND;
    const end = new Date(
      Date.parse(`${piece.startedAt.slice(0, 19)}Z`) + (seconds + rest / SECOND) * 1000,
    );
    const entered = end.toISOString().slice(0, 19).replace('T', ' ');
    const calories = Math.round(piece.watts * 3.44 + 300);
    return [
      [
        firstId + index,
        `"${entered.slice(0, 17)}00"`,
        `"${describe(piece)} row"`,
        formatTime(piece.timeTenths),
        seconds,
      ],
      [
        rest ? formatTime(rest) : '',
        rest / SECOND || '',
        piece.distanceM,
        piece.reps.length * 12 || '',
      ],
      [
        piece.strokeRate,
        Math.round(seconds * 0.4),
        formatTime(piece.splitTenths),
        piece.watts,
        calories,
        Math.round((calories * seconds) / 3600),
      ],
      [
        piece.avgHr,
        piece.dragFactor ?? 120,
        40,
        'Hwt',
        'RowErg',
        'No',
        piece.notes && `"${piece.notes}"`,
        `"${entered}"`,
      ],
    ].join(',');
  });
  return `${[HEADER, ...rows].join('\n')}\n`;
}
