import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Logbook, LogbookState } from '@/state/logbook';

export const LogbookContext = createContext<Logbook | null>(null);

/** The open log, for calling actions and reaching the services. */
export function useLogbook(): Logbook {
  const book = use(LogbookContext);
  if (!book) throw new Error('The log is not open.');
  return book;
}

export function useLogState<Slice>(select: (state: LogbookState) => Slice): Slice {
  return useStore(useLogbook(), select);
}

export const usePieces = () => useLogState((state) => state.pieces);
export const useToday = () => useLogState((state) => state.today);
export const usePro = () => useLogState((state) => state.settings.proUnlocked);
