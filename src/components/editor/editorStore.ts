import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Draft } from '@/draft/draft';
import { focusOn, goNext, reshape, typeIn, type Editing } from '@/draft/editing';
import type { Place } from '@/draft/row';

export type EditorStore = StoreApi<Editing>;

/** Each field subscribes to its own part, so a keystroke redraws one row however many there are. */
export const EditorContext = createContext<EditorStore | null>(null);

export function useEditorStore(): EditorStore {
  const store = use(EditorContext);
  if (!store) throw new Error('No editor is open.');
  return store;
}

export function useEditing<Slice>(select: (editing: Editing) => Slice): Slice {
  return useStore(useEditorStore(), useShallow(select));
}

export function useEditorActions() {
  const { setState } = useEditorStore();
  return {
    apply: setState,
    focus: (place: Place | null) => setState((editing) => focusOn(editing, place)),
    type: (place: Place, text: string) => setState((editing) => typeIn(editing, place, text)),
    next: () => setState(goNext),
    /** Changes the draft and moves to the first field that needs a value. */
    reshape: (change: (draft: Draft) => Draft) => setState((editing) => reshape(editing, change)),
    /** Changes the draft and stays in the field. */
    change: (change: (draft: Draft) => Draft) =>
      setState(({ draft }) => ({ draft: change(draft) })),
  };
}
