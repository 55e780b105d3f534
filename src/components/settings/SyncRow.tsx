import { useState } from 'react';
import { UnlockSheet } from '@/components/pro/UnlockSheet';
import { useLogbook, useLogState, usePro } from '@/hooks/useLogbook';
import { setSyncEnabled } from '@/state/sync';
import { syncIsOn } from '@/state/syncRound';
import { SettingRow } from './SettingRow';
import { SyncStatus } from './SyncStatus';

export function SyncRow() {
  const book = useLogbook();
  const pro = usePro();
  const on = useLogState(syncIsOn);
  const [offering, setOffering] = useState(false);

  function afterOffer(unlocked: boolean) {
    setOffering(false);
    if (unlocked) void setSyncEnabled(book, true);
  }

  return (
    <>
      <SettingRow
        pro
        icon="cloud-outline"
        title="Cloud sync"
        detail={`Through your ${book.services.cloud.account.name}`}
        checked={on}
        onPress={() => (pro ? setSyncEnabled(book, !on) : setOffering(true))}
        testID="settings-sync"
      />
      {on && <SyncStatus />}
      {offering && <UnlockSheet onClose={afterOffer} />}
    </>
  );
}
