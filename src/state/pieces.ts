import type { Piece } from '@/rowing/piece';
import { boardOf, newPrs, type NewPr } from '@/rowing/prs';
import { tombstoneOf } from '@/rowing/record';
import { shareText } from '@/rowing/shareText';
import { formatResult, formatResultGap } from '@/rowing/stretch';
import { dotted, formatEffort } from '@/rowing/wording';
import { recordIn } from '@/storage/shards';
import { commit } from './commit';
import type { Logbook, LogbookState, Toast } from './logbook';
import { flushAndReport, showToast } from './toast';

export function pieceIn(state: LogbookState, id: string): Piece | undefined {
  const record = recordIn(state.shards, id);
  return record?.kind === 'piece' ? record : undefined;
}

function describePr({ benchmark: { kind }, piece, previous }: NewPr): string {
  const margin = previous && previous.id !== piece.id && formatResultGap(piece, previous, kind);
  return dotted(formatResult(piece, kind), margin && `${margin} on your old best`);
}

function savedToast(piece: Piece, prs: NewPr[]): Toast {
  if (prs.length === 0) {
    return { tone: 'plain', title: 'Piece saved', detail: formatEffort(piece) };
  }
  const names = prs.map(({ benchmark }) => benchmark.label).join(' and ');
  return { tone: 'pr', title: `New PR: ${names}`, detail: prs.map(describePr).join('\n') };
}

export function savePiece(book: Logbook, piece: Piece): Promise<boolean> {
  const before = boardOf(book.getState().pieces);
  commit(book, [piece], 'rower');
  const prs = newPrs(before, boardOf(book.getState().pieces));
  return flushAndReport(book, savedToast(piece, prs));
}

export function deletePiece(book: Logbook, piece: Piece): Promise<boolean> {
  commit(book, [tombstoneOf(piece)], 'rower');
  return flushAndReport(book, { tone: 'plain', title: 'Piece deleted' });
}

export function sharePiece(book: Logbook, piece: Piece): Promise<void> {
  return book.services.files
    .shareText(shareText(piece))
    .catch(() => showToast(book, { tone: 'error', title: 'Could not share the piece' }));
}
