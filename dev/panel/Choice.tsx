import { useStore, type StoreApi } from 'zustand';
import { Chip } from '@/components/ui/Chip';
import { Line } from '@/components/ui/Line';
import { Eyebrow } from '@/components/ui/Text';

interface Props<State, Key extends keyof State> {
  label: string;
  store: StoreApi<State>;
  field: Key;
  options: (State[Key] & string)[];
  testID: string;
}

/** Sets one field of a stand-in. */
export function Choice<State, Key extends keyof State>({
  label,
  store,
  field,
  options,
  testID,
}: Props<State, Key>) {
  const value = useStore(store, (state) => state[field]);
  return (
    <>
      <Eyebrow>{label}</Eyebrow>
      <Line role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            label={option}
            chosen={option === value}
            onPress={() => store.setState((state) => ({ ...state, [field]: option }))}
            testID={`${testID}-${option}`}
          />
        ))}
      </Line>
    </>
  );
}
