import { Transfer } from '@/components/transfer/Transfer';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { Steps } from '@/components/ui/Steps';
import { Caption } from '@/components/ui/Text';

const STEPS = [
  'Find the files that Export CSV made. Their names begin with "per500".',
  'Choose them together: pieces, reps and, if there is one, profile.',
];

export default function RestoreRoute() {
  return (
    <Screen>
      <NavBar title="Restore from export" />
      <Transfer kind="restore">
        <Steps title="From a Per500 export" steps={STEPS} />
        <Caption>
          Missing and deleted pieces come back. Those already on this phone stay as they are.
        </Caption>
      </Transfer>
    </Screen>
  );
}
