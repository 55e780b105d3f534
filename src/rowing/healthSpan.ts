import { MS_PER_TENTH } from './clock';
import { restTenthsOf, type Piece } from './piece';

/**
 * When a piece's workout starts and ends, rests included. A rower who logs "now" has just
 * finished, so a workout that would end after it was logged is moved back to end then.
 */
export function healthSpan(piece: Piece): { start: Date; end: Date } {
  const start = Date.parse(piece.startedAt);
  const length = (piece.timeTenths + restTenthsOf(piece)) * MS_PER_TENTH;
  // A date later than the first save can only have come from an edit.
  const logged = start <= piece.createdAt ? piece.createdAt : piece.updatedAt;
  const end = Math.min(start + length, logged);
  return { start: new Date(end - length), end: new Date(end) };
}
