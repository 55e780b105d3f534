import Constants from 'expo-constants';
import { router } from 'expo-router';
import { RowCard } from '@/components/ui/Card';
import { SettingRow } from './SettingRow';

export function AboutCard() {
  return (
    <RowCard title="About">
      <SettingRow
        icon="information-circle-outline"
        title="Version"
        value={Constants.expoConfig?.version}
        testID="settings-version"
      />
      <SettingRow
        icon="shield-checkmark-outline"
        title="Privacy"
        detail="No account, no ads, no analytics. The developer collects no data."
        onPress={() => router.navigate('/privacy')}
        testID="settings-privacy"
      />
    </RowCard>
  );
}
