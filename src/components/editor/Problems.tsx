import { FaultMessage } from '@/components/keypad/FaultMessage';
import type { FieldName } from '@/draft/fields';
import { rowView } from '@/draft/rowView';
import { useEditing, useEditorActions } from './editorStore';

interface Props {
  row: string;
  /** Leaves out the problems of the row's other fields. */
  field?: FieldName;
  testID: string;
}

export function Problems({ row, field, testID }: Props) {
  const problems = useEditing((editing) => rowView(editing, row).problems);
  const { type, next } = useEditorActions();
  return problems
    .filter((problem) => !field || problem.field === field)
    .map((problem) => (
      <FaultMessage
        key={problem.message}
        fault={problem}
        testID={testID}
        onAccept={(text) => {
          type({ row, field: problem.cause === 'calculated' ? 'time' : problem.field }, text);
          next();
        }}
      />
    ));
}
