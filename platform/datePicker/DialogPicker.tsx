import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Line';
import type { DatePickerProps } from '@/services';

/** Android picks a date and a time in two dialogs of its own. */
export function DialogPicker({ value, latest, onChange }: DatePickerProps) {
  const open = (mode: 'date' | 'time') =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: latest,
      onValueChange: (_, date) => onChange(date),
    });
  return (
    <Line testID="date-picker">
      <Button
        grow
        icon="calendar-outline"
        label={format(value, 'd MMM yyyy')}
        onPress={() => open('date')}
      />
      <Button
        grow
        icon="time-outline"
        label={format(value, 'HH:mm')}
        onPress={() => open('time')}
      />
    </Line>
  );
}
