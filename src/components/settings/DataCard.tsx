import { router } from 'expo-router';
import { RowCard } from '@/components/ui/Card';
import { SettingRow } from './SettingRow';

export function DataCard() {
  return (
    <RowCard title="Your data">
      <SettingRow
        pro
        icon="download-outline"
        title="Import logbook"
        onPress={() => router.navigate('/import')}
        testID="settings-import"
      />
      <SettingRow
        icon="share-outline"
        title="Export CSV"
        onPress={() => router.navigate('/export')}
        testID="settings-export"
      />
      <SettingRow
        icon="arrow-undo-outline"
        title="Restore from export"
        onPress={() => router.navigate('/restore')}
        testID="settings-restore"
      />
    </RowCard>
  );
}
