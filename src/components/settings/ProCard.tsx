import { useState } from 'react';
import { UnlockSheet } from '@/components/pro/UnlockSheet';
import { usePurchase } from '@/components/pro/usePurchase';
import { RowCard } from '@/components/ui/Card';
import { usePro } from '@/hooks/useLogbook';
import { SettingRow } from './SettingRow';

export function ProCard() {
  const pro = usePro();
  const { busy, message, restore } = usePurchase();
  const [offering, setOffering] = useState(false);
  return (
    <>
      <RowCard title="Pro">
        {pro ? (
          <SettingRow
            icon="lock-open-outline"
            title="Per500 Pro"
            value="Unlocked"
            testID="settings-unlocked"
          />
        ) : (
          <SettingRow
            icon="lock-closed-outline"
            title="Unlock Pro"
            detail="One purchase, no subscription"
            onPress={() => setOffering(true)}
            testID="settings-unlock"
          />
        )}
        <SettingRow
          icon="refresh-outline"
          title="Restore purchase"
          detail={busy ? 'Asking the store…' : message}
          onPress={restore}
          testID="settings-restore-purchase"
        />
      </RowCard>
      {offering && <UnlockSheet onClose={() => setOffering(false)} />}
    </>
  );
}
