import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { color, corner, growth, inputFace, size, space } from '@/theme';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  onFocusChange?(focused: boolean): void;
}

/** A field for the phone's own keyboard. */
export function TextField({ label, invalid, onFocusChange, style, ...props }: Props) {
  const [focused, setFocused] = useState(false);

  function changeFocus(now: boolean) {
    setFocused(now);
    onFocusChange?.(now);
  }

  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={color.faint}
      selectionColor={color.accent}
      maxFontSizeMultiplier={growth.full}
      {...props}
      onFocus={() => changeFocus(true)}
      onBlur={() => changeFocus(false)}
      style={[
        styles.field,
        inputFace('body'),
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.inset,
    color: color.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: color.accent, outlineColor: color.accent, outlineWidth: 1 },
  invalid: { borderColor: color.error, outlineColor: color.error },
});
