import { Chip } from '@/components/ui/Chip';
import { Line } from '@/components/ui/Line';
import { ErrorText } from '@/components/ui/Text';
import type { Fault } from '@/draft/fields';

interface Props {
  fault: Fault;
  onAccept(text: string): void;
  testID: string;
}

export function FaultMessage({ fault: { message, suggestion }, onAccept, testID }: Props) {
  return (
    <>
      <ErrorText testID={`${testID}-error`}>{message}</ErrorText>
      {suggestion !== undefined && (
        <Line>
          <Chip
            label={`Did you mean ${suggestion}?`}
            onPress={() => onAccept(suggestion)}
            testID={`${testID}-suggestion`}
          />
        </Line>
      )}
    </>
  );
}
