import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { SettingRow } from '@/components/settings/SettingRow';
import { RowCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ErrorText } from '@/components/ui/Text';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { plural } from '@/rowing/wording';
import { damagedData, filesToExport } from '@/state/transfer';

const TITLES = { pieces: 'Pieces', reps: 'Reps', profile: 'Profile and goals' };
const SHARE = <Icon name="share-outline" tone="activeTab" />;

/** A share sheet takes one file, so each has a row. */
export function ExportRows() {
  const book = useLogbook();
  const files = filesToExport(
    useLogState(useShallow(({ pieces, shards, today }) => ({ pieces, shards, today }))),
  );
  const [damaged, setDamaged] = useState<string | null>(null);
  const [status, setStatus] = useState<'ready' | 'sharing' | 'failed'>('ready');

  useEffect(() => {
    damagedData(book).then(setDamaged, () => setDamaged(null));
  }, [book]);

  function share(name: string, text: () => string) {
    if (status === 'sharing') return;
    setStatus('sharing');
    book.services.files.shareFile(name, text()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <RowCard>
        {files.map(({ part, name, rows, text }) => (
          <SettingRow
            key={name}
            icon="document-text-outline"
            title={TITLES[part]}
            detail={plural(rows, 'row')}
            trailing={SHARE}
            onPress={() => share(name, text)}
            testID={`export-${part}`}
          />
        ))}
        {damaged !== null && (
          <SettingRow
            icon="bandage-outline"
            title="Damaged data"
            detail="As it was found, to read in a text editor"
            trailing={SHARE}
            onPress={() => share('per500-damaged.txt', () => damaged)}
            testID="export-damaged"
          />
        )}
      </RowCard>
      {status === 'failed' && (
        <ErrorText>
          The file could not be shared. Check that the phone has free space, then try again.
        </ErrorText>
      )}
    </>
  );
}
