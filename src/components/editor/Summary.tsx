import { Card } from '@/components/ui/Card';
import { Readout, Readouts } from '@/components/ui/Readout';
import { soundFigures } from '@/draft/row';
import { formatCount, NO_VALUE } from '@/rowing/wording';
import { useEditing } from './editorStore';

export function Summary() {
  const watts = useEditing(({ draft }) => soundFigures(draft.piece)?.watts);
  return (
    <Card>
      <Readouts>
        <Readout
          label="Watts"
          value={watts ? formatCount(watts) : NO_VALUE}
          testID="editor-watts"
        />
      </Readouts>
    </Card>
  );
}
