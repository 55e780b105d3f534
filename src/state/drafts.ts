import { blankDraft, type Draft } from '@/draft/draft';
import { draftOfPiece, repeat } from '@/draft/fromPiece';
import { draftOfRun } from '@/draft/fromRun';
import { stampAt } from '@/rowing/calendar';
import type { Piece } from '@/rowing/piece';
import type { Run } from '@/rowing/timer';
import type { Logbook } from './logbook';
import { pieceIn, savePiece } from './pieces';

/** A draft is stored under the way it was opened, so opening that way again resumes it. */
export const NEW_DRAFT = 'new';
export const draftKey = (how: 'edit' | 'again' | 'timer', id: string) => `${how}:${id}`;

export interface OpenedDraft {
  draft: Draft;
  /** The stored piece that the draft edits. */
  original: Piece | undefined;
  /** The finished run that it comes from. */
  run: Run | null;
  /** It was half typed when the app last closed. */
  resumed: boolean;
}

function runBehind(book: Logbook, key: string) {
  const { run } = book.getState();
  return run?.phase === 'finished' && key === draftKey('timer', run.id) ? run : null;
}

function freshDraft({ getState, services }: Logbook, key: string): Draft | null {
  const now = services.now();
  if (key === NEW_DRAFT) return blankDraft(services.newId(), now);
  const [, how, id = ''] = /^(\w+):(.+)$/.exec(key) ?? [];
  const piece = pieceIn(getState(), id);
  if (!piece) return null;
  return how === 'edit'
    ? draftOfPiece(piece, now)
    : repeat(blankDraft(services.newId(), now), piece);
}

export function openDraft(book: Logbook, key: string): OpenedDraft | null {
  const state = book.getState();
  const kept = state.drafts.find((each) => each.key === key)?.draft;
  const run = runBehind(book, key);
  // "Now" has moved on since, so the editor shows the date that the piece really has.
  const waiting = kept
    ? { ...kept, openedAt: stampAt(book.services.now()) }
    : run && draftOfRun(run);
  const draft = waiting ?? freshDraft(book, key);
  return (
    draft && { draft, original: pieceIn(state, draft.pieceId), run, resumed: kept !== undefined }
  );
}

/** The next piece of one outing: empty, with the same date. */
export function draftAfter({ services }: Logbook, { startedAt, openedAt }: Draft): OpenedDraft {
  const draft = { ...blankDraft(services.newId(), services.now()), startedAt, openedAt };
  return { draft, original: undefined, run: null, resumed: false };
}

/** Stores a draft as typed so far, or with null forgets it. */
export function keepDraft(book: Logbook, key: string, draft: Draft | null): void {
  const { drafts } = book.getState();
  const others = drafts.filter((each) => each.key !== key);
  if (draft) book.setState({ drafts: [...others, { key, draft }] });
  else if (others.length < drafts.length) book.setState({ drafts: others });
}

/** A finished run lasts as long as its draft, so that its Finish can be taken back. */
export function closeDraft(book: Logbook, key: string): void {
  keepDraft(book, key, null);
  if (runBehind(book, key)) book.setState({ run: null });
}

export function saveDraft(book: Logbook, key: string, piece: Piece): Promise<boolean> {
  closeDraft(book, key);
  return savePiece(book, piece);
}
