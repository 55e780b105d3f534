import { ProScreen } from '@/components/pro/ProGate';
import { Transfer } from '@/components/transfer/Transfer';
import { Steps } from '@/components/ui/Steps';
import { Caption } from '@/components/ui/Text';

const STEPS = [
  'Sign in to the Concept2 logbook and open History.',
  'Export each season that you want as a CSV file.',
  'Choose the files here, all at once if you like.',
];

export default function ImportRoute() {
  return (
    <ProScreen title="Import logbook">
      <Transfer kind="import">
        <Steps title="From the Concept2 logbook" steps={STEPS} />
        <Caption>
          The logbook is at log.concept2.com. You see every row before anything is saved. Bike and
          ski rows are left out, and no piece is added twice.
        </Caption>
      </Transfer>
    </ProScreen>
  );
}
