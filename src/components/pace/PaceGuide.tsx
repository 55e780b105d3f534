import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { DraftKeypad } from '@/components/editor/DraftKeypad';
import { EditorContext } from '@/components/editor/editorStore';
import { FigureFields } from '@/components/editor/PieceFields';
import { FieldScroll } from '@/components/keypad/FieldScroll';
import { FormField, FormKeypad } from '@/components/keypad/FormField';
import { useKeypadForm } from '@/components/keypad/useKeypadForm';
import { Caption, Eyebrow } from '@/components/ui/Text';
import { blankDraft } from '@/draft/draft';
import { focusOn, startEditing } from '@/draft/editing';
import { FIELDS } from '@/draft/fields';
import { TIME, WHOLE } from '@/draft/notation';
import { textOf } from '@/draft/typing';
import { usePieces } from '@/hooks/useLogbook';
import { BENCHMARK } from '@/rowing/benchmarks';
import { splitAtWatts, wattsAt } from '@/rowing/figures';
import { LIMITS } from '@/rowing/limits';
import { boardOf } from '@/rowing/prs';
import { resultLimit } from '@/rowing/stretch';
import { TwoKTables } from './TwoKTables';

const SPECS = {
  split: { ...FIELDS.split, unit: '/500 m', limit: LIMITS.split },
  watts: {
    label: 'Watts',
    notation: WHOLE,
    unit: 'W',
    limit: { min: wattsAt(LIMITS.split.max), max: wattsAt(LIMITS.split.min) },
  },
  twoK: { label: 'Your 2k', notation: TIME, limit: resultLimit(BENCHMARK['2000m']) },
};

function convert(name: keyof typeof SPECS, value: number | null) {
  if (name === 'split') return { watts: textOf(WHOLE, value && wattsAt(value)) };
  return name === 'watts' ? { split: textOf(TIME, value && splitAtWatts(value)) } : {};
}

export function PaceGuide() {
  const best = boardOf(usePieces())['2000m'];
  const form = useKeypadForm(SPECS, { values: { twoK: best?.timeTenths } }, convert);
  const twoK = form.valueIn('twoK');
  // The calculator is the editor's three fields on a draft that is never saved.
  const [calculator] = useState(() =>
    createStore(() => focusOn(startEditing(blankDraft('', 0)), null)),
  );

  // There is one keypad, so the focus of either puts the other's away.
  useEffect(
    () => calculator.subscribe(({ focus }) => focus && form.focusOn(undefined)),
    [calculator, form],
  );
  useEffect(() => {
    if (form.focus) calculator.setState((editing) => focusOn(editing, null));
  }, [calculator, form.focus]);

  return (
    <EditorContext value={calculator}>
      <FieldScroll>
        <Eyebrow heading={2}>Split and watts</Eyebrow>
        <FormField form={form} name="split" testID="pace-convert-split" />
        <FormField form={form} name="watts" testID="pace-convert-watts" />
        <Eyebrow heading={2}>Any two give the third</Eyebrow>
        <FigureFields area="pace" />
        <Eyebrow heading={2}>From your 2k</Eyebrow>
        <FormField form={form} name="twoK" testID="pace-2k" />
        {twoK ? (
          <TwoKTables twoKTenths={twoK} />
        ) : (
          <Caption>
            Log a 2,000 m, or type a time here, to get training splits and estimates.
          </Caption>
        )}
      </FieldScroll>
      {form.focus ? <FormKeypad form={form} /> : <DraftKeypad />}
    </EditorContext>
  );
}
