import type { Logbook, Toast } from './logbook';

const NOT_SAVED: Toast = {
  tone: 'error',
  title: 'Could not save to this phone',
  detail: 'Your change is kept while Per500 is open, and it will try again.',
};

export function showToast(book: Logbook, toast: Toast | null): void {
  book.setState({ toast });
}

/** Waits for storage, so that success is only ever reported for what is stored. */
export async function flushAndReport(book: Logbook, success?: Toast): Promise<boolean> {
  const saved = await book.flush();
  const toast = saved ? success : NOT_SAVED;
  if (toast) showToast(book, toast);
  return saved;
}
