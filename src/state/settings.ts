import type { Settings } from '@/storage/deviceSchema';
import type { Logbook } from './logbook';

export function changeSettings(book: Logbook, changes: Partial<Settings>): Promise<boolean> {
  book.setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  return book.flush();
}
