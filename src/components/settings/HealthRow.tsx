import { Button } from '@/components/ui/Button';
import { RowInset } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { setHealthEnabled } from '@/state/health';
import { SettingRow } from './SettingRow';

export function HealthRow() {
  const book = useLogbook();
  const { name, permissionsPlace, openSettings } = book.services.health;
  const enabled = useLogState(({ settings }) => settings.healthEnabled);
  const access = useLogState((state) => state.healthAccess);
  return (
    <>
      <SettingRow
        icon="fitness-outline"
        title={name}
        detail="Adds new pieces as rowing workouts"
        checked={enabled}
        onPress={() => setHealthEnabled(book, !enabled)}
        testID="settings-health"
      />
      {access === 'denied' && (
        <RowInset>
          <Notice
            tone="amber"
            title="Permission is off"
            detail={`Allow Per500 to write workouts in ${permissionsPlace}, then turn this on again.`}
            testID="health-notice"
          >
            <Button label="Open settings" onPress={openSettings} testID="health-open-settings" />
          </Notice>
        </RowInset>
      )}
      {access === 'unavailable' && (
        <RowInset>
          <Notice
            tone="amber"
            title={`${name} is not available`}
            detail="This phone does not have it, or it needs an update."
            testID="health-notice"
          />
        </RowInset>
      )}
    </>
  );
}
