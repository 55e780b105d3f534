import { useState } from 'react';
import { faultOf, type FieldSpec } from '@/draft/fields';
import { textOf } from '@/draft/typing';
import type { Limit } from '@/rowing/limits';

export interface FormSpec extends FieldSpec {
  limit: Limit;
}

/** A few independent fields on the app's keypad. `link` lets typing in one fill in another. */
export function useKeypadForm<Name extends string>(
  specs: Record<Name, FormSpec>,
  start: { values: Partial<Record<NoInfer<Name>, number>>; focus?: NoInfer<Name> },
  link?: (name: Name, value: number | null) => Partial<Record<Name, string>>,
) {
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const [focus, setFocus] = useState(start.focus);
  const [selected, setSelected] = useState(true);

  const textIn = (name: Name) => typed[name] ?? textOf(specs[name].notation, start.values[name]);
  const faultIn = (name: Name, text: string) => faultOf(specs[name], text, specs[name].limit);
  const read = (name: Name, text: string) =>
    faultIn(name, text) ? null : specs[name].notation.read(text);
  const valueIn = (name: Name) => read(name, textIn(name));
  const isTyping = (name: Name) => name === focus && !selected;

  return {
    specs,
    focus,
    selected,
    valueIn,
    /** As typed while the rower types, and written out in full after. */
    shownText: (name: Name) =>
      (!isTyping(name) && textOf(specs[name].notation, valueIn(name))) || textIn(name),
    shownFault: (name: Name) => (isTyping(name) ? null : faultIn(name, textIn(name))),
    focusOn(name: Name | undefined) {
      if (name !== focus) setSelected(true);
      setFocus(name);
    },
    type(name: Name, text: string) {
      setTyped({ ...typed, ...link?.(name, read(name, text)), [name]: text });
      setSelected(false);
    },
  };
}

export type KeypadForm<Name extends string> = ReturnType<typeof useKeypadForm<Name>>;
