import { AboutCard } from '@/components/settings/AboutCard';
import { ConnectionsCard } from '@/components/settings/ConnectionsCard';
import { DataCard } from '@/components/settings/DataCard';
import { ProCard } from '@/components/settings/ProCard';
import { YouCard } from '@/components/settings/YouCard';
import { TabHeading } from '@/components/ui/Headings';
import { Screen, ScreenScroll } from '@/components/ui/Screen';

export default function SettingsRoute() {
  return (
    <Screen>
      <TabHeading eyebrow="Per500" title="Settings" />
      <ScreenScroll>
        <YouCard />
        <ConnectionsCard />
        <DataCard />
        <ProCard />
        <AboutCard />
      </ScreenScroll>
    </Screen>
  );
}
