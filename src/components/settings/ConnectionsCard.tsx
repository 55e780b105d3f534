import { router } from 'expo-router';
import { RowCard } from '@/components/ui/Card';
import { HealthRow } from './HealthRow';
import { SettingRow } from './SettingRow';

export function ConnectionsCard() {
  return (
    <RowCard title="Connections">
      <HealthRow />
      <SettingRow
        pro
        icon="grid-outline"
        title="Widget"
        onPress={() => router.navigate('/widget')}
        testID="settings-widget"
      />
    </RowCard>
  );
}
