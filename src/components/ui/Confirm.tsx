import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  question: string;
  detail: string;
  confirmLabel: string;
  cancelLabel: string;
  /** Nothing is lost by agreeing. */
  harmless?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function Confirm({
  question,
  detail,
  confirmLabel,
  cancelLabel,
  harmless,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet title={question} onClose={onCancel} testID="confirm-sheet">
      <Text tone="muted">{detail}</Text>
      <Button
        look={harmless ? 'accent' : 'destructive'}
        label={confirmLabel}
        onPress={onConfirm}
        testID="confirm-yes"
      />
      <Button label={cancelLabel} onPress={onCancel} testID="confirm-no" />
    </Sheet>
  );
}
