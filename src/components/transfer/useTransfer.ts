import { useState } from 'react';
import { previewImport } from '@/csv/import';
import type { Preview, Tally } from '@/csv/preview';
import { previewRestore } from '@/csv/restore';
import { useLogbook } from '@/hooks/useLogbook';
import type { PickedFile } from '@/services';
import { showToast } from '@/state/toast';
import { addRecords } from '@/state/transfer';
import { allRecords } from '@/storage/shards';

export const TRANSFERS = {
  import: { preview: previewImport, verb: 'Import', done: 'Imported' },
  restore: { preview: previewRestore, verb: 'Restore', done: 'Restored' },
};

export type TransferKind = keyof typeof TRANSFERS;

type Stage =
  | { name: 'choose' }
  | { name: 'preview'; files: PickedFile[]; preview: Preview }
  | { name: 'storing'; percent: number }
  | { name: 'result'; tally: Tally; stored: boolean };

/** Takes an import or a restore from picking files to its result. */
export function useTransfer(kind: TransferKind) {
  const book = useLogbook();
  const [stage, setStage] = useState<Stage>({ name: 'choose' });
  const [reading, setReading] = useState(false);

  async function read() {
    const picked = await book.services.files.pick();
    if (picked.length === 0) return;
    setReading(true);
    const files = [...(stage.name === 'preview' ? stage.files : []), ...picked];
    const preview = await TRANSFERS[kind].preview(files, allRecords(book.getState().shards));
    const accepted = files.filter(
      (file) => !preview.refused.some((refusal) => refusal.file === file),
    );
    setStage({ name: 'preview', files: accepted, preview });
  }

  async function confirm(tally: Tally) {
    const show = (percent: number) => setStage({ name: 'storing', percent });
    show(0);
    setStage({ name: 'result', tally, stored: await addRecords(book, tally.records, kind, show) });
  }

  const pick = () =>
    read()
      .catch(() => showToast(book, { tone: 'error', title: 'Could not open the files' }))
      .then(() => setReading(false));

  return { stage, reading, pick, confirm };
}
