import { format } from 'date-fns/format';
import type { DatePickerProps } from '@/services';
import { color, corner, font, size, space } from '@/theme';

const asInput = (date: Date) => format(date, "yyyy-MM-dd'T'HH:mm");

export function BrowserDatePicker({ value, latest, onChange }: DatePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      data-testid="date-picker"
      defaultValue={asInput(value)}
      max={asInput(latest)}
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      style={{
        minHeight: size.control,
        paddingInline: space.md,
        border: `1px solid ${color.fieldBorder}`,
        borderRadius: corner.md,
        background: color.inset,
        color: color.text,
        colorScheme: 'dark',
        font: `15px ${font.regular}`,
      }}
    />
  );
}
