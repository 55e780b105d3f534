import { PaceGuide } from '@/components/pace/PaceGuide';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';

export default function PaceRoute() {
  return (
    <Screen>
      <NavBar title="Pace guide" />
      <PaceGuide />
    </Screen>
  );
}
