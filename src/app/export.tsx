import { ExportRows } from '@/components/transfer/ExportRows';
import { NavBar } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';

export default function ExportRoute() {
  return (
    <Screen>
      <NavBar title="Export CSV" />
      <ScreenScroll>
        <Text tone="muted">
          Each file opens in a spreadsheet. Save all of them for a backup, or to move to another
          phone.
        </Text>
        <ExportRows />
      </ScreenScroll>
    </Screen>
  );
}
