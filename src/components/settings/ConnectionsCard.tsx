import { router } from 'expo-router';
import { RowCard } from '@/components/ui/Card';
import { Caption } from '@/components/ui/Text';
import { HealthRow } from './HealthRow';
import { SettingRow } from './SettingRow';
import { SyncRow } from './SyncRow';

export function ConnectionsCard() {
  return (
    <>
      <RowCard title="Connections">
        <HealthRow />
        <SettingRow
          pro
          icon="grid-outline"
          title="Widget"
          onPress={() => router.navigate('/widget')}
          testID="settings-widget"
        />
        <SyncRow />
      </RowCard>
      <Caption>
        iPhones and Android phones do not sync with each other. To move a log between them, export
        it and restore it.
      </Caption>
    </>
  );
}
