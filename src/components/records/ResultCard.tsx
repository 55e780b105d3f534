import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { formatTime } from '@/rowing/clock';
import type { Figures } from '@/rowing/figures';
import { formatResult, type Measure } from '@/rowing/stretch';
import { formatCount } from '@/rowing/wording';

interface Props {
  label: string;
  figures: Figures;
  kind: Measure;
  children?: ReactNode;
  testID?: string;
}

/** A benchmark result with the split and watts that it takes. */
export function ResultCard({ label, figures, kind, children, testID }: Props) {
  return (
    <Card testID={testID}>
      <Readouts>
        <Readout label={label} value={formatResult(figures, kind)} />
        <Readout label="Split" value={formatTime(figures.splitTenths)} />
        <Readout label="Watts" value={formatCount(figures.watts)} />
      </Readouts>
      {children}
    </Card>
  );
}
