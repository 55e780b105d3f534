import { NumberField, type NumberFieldProps } from '@/components/keypad/NumberField';
import { FIELDS } from '@/draft/fields';
import type { Place } from '@/draft/row';
import { fieldView, rowView } from '@/draft/rowView';
import { useEditing, useEditorActions } from './editorStore';

type Props = Place & Pick<NumberFieldProps, 'wide' | 'unit' | 'testID'> & { label?: string };

/** One field of the open draft. */
export function DraftField({ row, field, label, ...look }: Props) {
  const place = { row, field };
  const view = fieldView(
    useEditing((editing) => rowView(editing, row)),
    field,
  );
  const { focus, type, next } = useEditorActions();
  return (
    <NumberField
      {...look}
      {...view}
      label={label ?? FIELDS[field].label}
      notation={FIELDS[field].notation}
      onFocus={() => focus(place)}
      onText={(text) => type(place, text)}
      onNext={next}
    />
  );
}
