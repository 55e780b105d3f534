import { router } from 'expo-router';
import { RowCard, RowInset } from '@/components/ui/Card';
import { Switcher } from '@/components/ui/Switcher';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { changeSettings } from '@/state/settings';
import { MaxHeartRateRow, WeightRow } from './BodyRows';
import { SettingRow } from './SettingRow';

const UNITS = { kg: 'Meters and kg', lb: 'Meters and lb' };

export function YouCard() {
  const book = useLogbook();
  const unit = useLogState(({ settings }) => settings.displayUnits);
  return (
    <RowCard title="You">
      <WeightRow testID="settings-weight" />
      <MaxHeartRateRow testID="settings-max-heart-rate" />
      <SettingRow
        pro
        icon="person-outline"
        title="Profile"
        onPress={() => router.navigate('/profile')}
        testID="settings-profile"
      />
      <RowInset>
        <Switcher
          label="Units"
          options={UNITS}
          value={unit}
          onChange={(displayUnits) => changeSettings(book, { displayUnits })}
          testID="settings-units"
        />
      </RowInset>
    </RowCard>
  );
}
