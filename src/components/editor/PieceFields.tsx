import { StyleSheet } from 'react-native';
import { InView } from '@/components/keypad/FieldScroll';
import type { FieldName } from '@/draft/fields';
import { isFigureField, PIECE_ROW } from '@/draft/row';
import { FIGURE_FIELDS } from '@/rowing/figures';
import { space } from '@/theme';
import { DraftField } from './DraftField';
import { useEditing } from './editorStore';
import { Problems } from './Problems';

const UNITS: Partial<Record<FieldName, string>> = {
  distance: 'm',
  split: '/500 m',
  rate: 'spm',
  heartRate: 'bpm',
};

/** One of the piece's own fields, with its message under it. */
export function PieceField({ field, testID }: { field: FieldName; testID: string }) {
  const active = useEditing(({ focus }) => focus?.row === PIECE_ROW && focus.field === field);
  return (
    <InView active={active} style={styles.field}>
      <DraftField wide row={PIECE_ROW} field={field} unit={UNITS[field]} testID={testID} />
      <Problems row={PIECE_ROW} field={field} testID={testID} />
    </InView>
  );
}

/** Distance, time and split: any two give the third. */
export function FigureFields({ area }: { area: string }) {
  const active = useEditing(({ focus }) => focus?.row === PIECE_ROW && isFigureField(focus.field));
  return (
    <InView active={active} style={styles.fields}>
      {FIGURE_FIELDS.map((field) => (
        <PieceField key={field} field={field} testID={`${area}-${field}`} />
      ))}
    </InView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm },
  field: { gap: space.xs },
});
