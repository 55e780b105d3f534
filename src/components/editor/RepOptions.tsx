import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import { moveRep, removeRep } from '@/draft/reps';
import { space } from '@/theme';
import { DraftField } from './DraftField';
import { useEditing, useEditorActions } from './editorStore';
import { LabelledCell } from './SetBuilder';

/** What a rep's number opens. The arrows do what dragging does, for those who cannot drag. */
export function RepOptions({ row, index }: { row: string; index: number }) {
  const isLast = useEditing(({ draft }) => index === draft.reps.length - 1);
  const { change, reshape } = useEditorActions();
  const move = (by: number) => change((draft) => moveRep(draft, index, index + by));
  const number = index + 1;
  const id = `editor-rep-${number}`;

  return (
    <View style={styles.options}>
      <Line>
        <LabelledCell label="Rest" width={56}>
          <DraftField row={row} field="rest" label={`Rep ${number} rest`} testID={`${id}-rest`} />
        </LabelledCell>
        <LabelledCell label="Rate" width={56}>
          <DraftField
            row={row}
            field="rate"
            label={`Rep ${number} stroke rate`}
            testID={`${id}-rate`}
          />
        </LabelledCell>
      </Line>
      <Line>
        <Button
          iconOnly
          icon="arrow-up"
          label={`Move rep ${number} up`}
          disabled={index === 0}
          onPress={() => move(-1)}
          testID={`${id}-up`}
        />
        <Button
          iconOnly
          icon="arrow-down"
          label={`Move rep ${number} down`}
          disabled={isLast}
          onPress={() => move(1)}
          testID={`${id}-down`}
        />
        <Button
          grow
          look="destructive"
          label="Remove"
          onPress={() => reshape((draft) => removeRep(draft, row))}
          testID={`${id}-remove`}
        />
      </Line>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm, paddingVertical: space.sm },
});
