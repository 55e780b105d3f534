import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InView } from '@/components/keypad/FieldScroll';
import { Chip } from '@/components/ui/Chip';
import { Line } from '@/components/ui/Line';
import { Eyebrow } from '@/components/ui/Text';
import { switchWork } from '@/draft/reps';
import { SET_ROW } from '@/draft/row';
import { useScreenFit } from '@/hooks/useScreenFit';
import { RESULT_MEASURE } from '@/rowing/stretch';
import { space } from '@/theme';
import { DraftField } from './DraftField';
import { useEditing, useEditorActions } from './editorStore';
import { Problems } from './Problems';

const WORK_UNIT = { distance: 'meters', time: 'time' };

interface CellProps {
  label: string;
  /** The least room that its figure needs at the usual text size. */
  width: number;
  children: ReactNode;
}

export function LabelledCell({ label, width, children }: CellProps) {
  const { textScale } = useScreenFit();
  return (
    <View style={[styles.cell, { flexGrow: width, flexBasis: width * textScale }]}>
      <Eyebrow>{label}</Eyebrow>
      {children}
    </View>
  );
}

/** Reps × work / rest makes the rows. */
export function SetBuilder() {
  const work = useEditing(({ draft }) => draft.work);
  const active = useEditing(({ focus }) => focus?.row === SET_ROW);
  const { reshape, focus } = useEditorActions();
  const other = RESULT_MEASURE[work];

  return (
    <InView active={active} style={styles.cell}>
      <Line style={styles.fields}>
        <LabelledCell label="Reps" width={44}>
          <DraftField row={SET_ROW} field="count" testID="editor-set-reps" />
        </LabelledCell>
        <LabelledCell label="Work" width={68}>
          <DraftField
            row={SET_ROW}
            field={work}
            label={`Work, in ${WORK_UNIT[work]}`}
            testID="editor-set-work"
          />
        </LabelledCell>
        <Chip
          icon="swap-vertical"
          label={work === 'distance' ? 'm' : 'time'}
          spokenLabel={`Work is in ${WORK_UNIT[work]}. Switch to ${WORK_UNIT[other]}`}
          onPress={() => {
            reshape(switchWork);
            focus({ row: SET_ROW, field: other });
          }}
          testID="editor-set-unit"
        />
        <LabelledCell label="Rest" width={56}>
          <DraftField row={SET_ROW} field="rest" testID="editor-set-rest" />
        </LabelledCell>
      </Line>
      <Problems row={SET_ROW} testID="editor-set" />
    </InView>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  cell: { gap: space.xs },
});
