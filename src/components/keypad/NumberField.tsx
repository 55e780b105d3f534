import { useEffect, useRef } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, TextInput, View } from 'react-native';
import { Caption, Eyebrow, Text } from '@/components/ui/Text';
import type { Notation } from '@/draft/notation';
import { retype } from '@/draft/typing';
import { useScreenFit } from '@/hooks/useScreenFit';
import { color, corner, growth, inputFace, size, space } from '@/theme';
import { useInView } from './FieldScroll';

const LONGEST_IN_CELL = '59:59.9'.length;

export interface NumberFieldProps {
  label: string;
  notation: Notation;
  text: string;
  /** Given when the field is worked out from others, which makes it read-only. */
  calculated?: string;
  hint?: string;
  focused: boolean;
  selected: boolean;
  invalid: boolean;
  /** A full-width row with its label inside, in place of a bare cell. */
  wide?: boolean;
  /** Under a wide field's label. */
  status?: string;
  unit?: string;
  onFocus(): void;
  onText(text: string): void;
  onNext(): void;
  testID: string;
}

/** A real text input that takes its keys from the app's keypad as well as from a keyboard. */
export function NumberField(props: NumberFieldProps) {
  const { label, notation, text, calculated, focused, selected, wide, status, unit } = props;
  const { short, textScale } = useScreenFit();
  const input = useRef<TextInput>(null);
  const box = useInView(focused, text);
  const locked = calculated !== undefined;
  const shown = calculated ?? notation.echo(text);
  const ending = focused ? notation.ending(text) : '';
  const cellFace = shown.length + ending.length > LONGEST_IN_CELL ? 'tiny' : 'strong';
  const face = wide ? 'large' : cellFace;
  const maxScale = wide ? growth.tight : growth.full;

  useEffect(() => {
    // Android leaves the keyboard up when the focus comes here from the notes.
    if (focused && Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
    if (focused) input.current?.focus();
    else if (input.current?.isFocused()) input.current.blur();
  }, [focused]);

  return (
    <Pressable
      ref={box}
      accessible={false}
      tabIndex={-1}
      onPress={() => !locked && props.onFocus()}
      style={[
        styles.box,
        wide && [styles.wide, !short && styles.tall],
        locked && styles.locked,
        focused && styles.focused,
        props.invalid && styles.invalid,
      ]}
    >
      {wide && (
        <View style={styles.words}>
          <Eyebrow>{label}</Eyebrow>
          {status ? <Caption testID={`${props.testID}-status`}>{status}</Caption> : null}
        </View>
      )}
      <View style={[styles.figure, wide && { flexBasis: 130 * textScale }]}>
        <TextInput
          ref={input}
          aria-label={label}
          accessibilityHint={
            locked ? 'Calculated. Clear another figure to type this one.' : undefined
          }
          value={shown}
          placeholder={props.hint}
          placeholderTextColor={color.faint}
          readOnly={locked}
          showSoftInputOnFocus={false}
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus={text !== '' && (selected || !focused)}
          selection={
            focused ? { start: selected ? 0 : shown.length, end: shown.length } : undefined
          }
          selectionColor={color.accent}
          blurOnSubmit={false}
          maxFontSizeMultiplier={maxScale}
          onFocus={() => !locked && props.onFocus()}
          onChangeText={(edited) => props.onText(retype(notation, text, edited))}
          onSubmitEditing={() => props.onNext()}
          testID={props.testID}
          style={[
            styles.input,
            inputFace(face),
            {
              color: locked ? color.calculated : color.text,
              textAlign: wide || ending ? 'right' : 'center',
            },
            !wide && ending !== '' && { flexGrow: shown.length + 1 },
          ]}
        />
        {ending !== '' && (
          <Text
            aria-hidden
            face={face}
            tone="faint"
            maxFontSizeMultiplier={maxScale}
            style={!wide && { flexGrow: ending.length + 1, flexBasis: 0 }}
          >
            {ending}
          </Text>
        )}
        {unit ? (
          <Caption maxFontSizeMultiplier={growth.tight} style={styles.unit}>
            {unit}
          </Caption>
        ) : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.inset,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  wide: {
    flexWrap: 'wrap',
    alignContent: 'center',
    minHeight: size.control,
    paddingHorizontal: space.md,
  },
  tall: { minHeight: size.control + space.sm },
  locked: { borderStyle: 'dashed', borderColor: color.border, backgroundColor: 'transparent' },
  focused: { borderColor: color.accent, outlineColor: color.accent, outlineWidth: 1 },
  invalid: { borderColor: color.error, outlineColor: color.error },
  words: { flexShrink: 1 },
  figure: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  input: {
    flexGrow: 1,
    width: 0,
    minHeight: size.touch,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { marginLeft: space.xs, marginTop: space.sm },
});
