import type { ReactNode } from 'react';
import { Keypad } from '@/components/keypad/Keypad';
import { keyIn } from '@/draft/editing';
import { FIELDS } from '@/draft/fields';
import { nextPlace } from '@/draft/focus';
import { useEditing, useEditorActions } from './editorStore';

/** The keypad, while a field of the open draft has the focus. */
export function DraftKeypad({ children }: { children?: ReactNode }) {
  const field = useEditing(({ focus }) => focus?.field);
  const last = useEditing(({ draft, focus }) => !nextPlace(draft, focus));
  const { apply, next } = useEditorActions();
  if (!field) return null;
  return (
    <Keypad
      notation={FIELDS[field].notation}
      last={last}
      onKey={(key) => apply((editing) => keyIn(editing, key))}
      onNext={next}
    >
      {children}
    </Keypad>
  );
}
