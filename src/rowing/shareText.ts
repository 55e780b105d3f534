import { dayOf, timeOfDay } from './calendar';
import { formatDuration, formatTime, SECOND } from './clock';
import { formatDay } from './dateLabels';
import type { Figures } from './figures';
import type { Piece, Rep } from './piece';
import { dotted, formatMeters, formatSplit, formatWatts } from './wording';
import { workoutName } from './workoutName';

function figuresLine({ distanceM, timeTenths, splitTenths, watts }: Figures): string {
  return dotted(
    formatMeters(distanceM),
    formatTime(timeTenths),
    formatSplit(splitTenths),
    formatWatts(watts),
  );
}

export function rateAndRest({ strokeRate, restSec }: Rep): string {
  return dotted(
    strokeRate !== null && `${strokeRate} spm`,
    restSec !== null && `rest ${formatDuration(restSec * SECOND)}`,
  );
}

/** A piece as plain text for a coach. */
export function shareText(piece: Piece): string {
  const { startedAt, strokeRate, avgHr, dragFactor } = piece;
  return [
    dotted(
      workoutName(piece),
      `${formatDay(dayOf(startedAt), 'EEE d MMM yyyy')}, ${timeOfDay(startedAt)}`,
    ),
    figuresLine(piece),
    dotted(
      strokeRate !== null && `${strokeRate} spm`,
      avgHr !== null && `${avgHr} bpm`,
      dragFactor !== null && `drag ${dragFactor}`,
    ),
    ...piece.reps.map(
      (rep, index) => `${index + 1}. ${dotted(figuresLine(rep), rateAndRest(rep))}`,
    ),
    piece.notes,
  ]
    .filter(Boolean)
    .join('\n');
}
