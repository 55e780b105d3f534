import DateTimePicker from '@react-native-community/datetimepicker';
import type { DatePickerProps } from '@/services';

/** The iPhone's own wheels, shown in place. */
export function WheelPicker({ value, latest, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="datetime"
      display="spinner"
      themeVariant="dark"
      value={value}
      maximumDate={latest}
      onValueChange={(_, date) => onChange(date)}
      testID="date-picker"
    />
  );
}
