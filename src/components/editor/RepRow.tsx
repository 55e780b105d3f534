import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { InView } from '@/components/keypad/FieldScroll';
import { Icon } from '@/components/ui/Icon';
import { Eyebrow, Text } from '@/components/ui/Text';
import { repIndex } from '@/draft/draft';
import { FIELDS } from '@/draft/fields';
import { isFigureField } from '@/draft/row';
import { useScreenFit } from '@/hooks/useScreenFit';
import { FIGURE_FIELDS } from '@/rowing/figures';
import { color, corner, growth, size, space } from '@/theme';
import { DraftField } from './DraftField';
import { useEditing, useEditorActions } from './editorStore';
import { Problems } from './Problems';
import { RepOptions } from './RepOptions';

export function RepColumns() {
  const { largeText, narrow } = useScreenFit();
  if (largeText) return null;
  return (
    <View aria-hidden style={[styles.cells, styles.across, styles.columns, narrow && styles.tight]}>
      {FIGURE_FIELDS.map((field) => (
        <Eyebrow key={field} align="center" maxFontSizeMultiplier={growth.none} style={styles.cell}>
          {field === 'distance' ? 'Meters' : FIELDS[field].label}
        </Eyebrow>
      ))}
    </View>
  );
}

export function RepRow({ row }: { row: string }) {
  const index = useEditing(({ draft }) => repIndex(draft, row));
  const focused = useEditing(({ focus }) => (focus?.row === row ? focus.field : null));
  const { focus } = useEditorActions();
  const { largeText, narrow } = useScreenFit();
  const [opened, setOpened] = useState(false);
  const open = opened || (focused !== null && !isFigureField(focused));
  const number = index + 1;
  const id = `editor-rep-${number}`;

  function toggle() {
    setOpened(!open);
    focus(open ? null : { row, field: 'rest' });
  }

  return (
    <InView active={focused !== null} style={styles.rep} testID="editor-rep">
      <View style={[styles.across, narrow && styles.tight]}>
        <Pressable
          role="button"
          aria-label={`Rep ${number}: rest, rate, move or remove`}
          aria-expanded={open}
          onPress={toggle}
          style={styles.end}
          testID={`${id}-options`}
        >
          {({ pressed }) => (
            <View style={[styles.number, (pressed || open) && styles.numberOpen]}>
              <Text
                face="smallStrong"
                tone={pressed || open ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={growth.tight}
              >
                {number}
              </Text>
            </View>
          )}
        </Pressable>
        <View style={[styles.cell, styles.cells, !largeText && styles.across]}>
          {FIGURE_FIELDS.map((field) => (
            <View key={field} style={!largeText && styles.cell}>
              <DraftField
                row={row}
                field={field}
                wide={largeText}
                label={`Rep ${number} ${field}`}
                testID={`${id}-${field}`}
              />
            </View>
          ))}
        </View>
        <Sortable.Handle>
          <View aria-hidden style={styles.end} testID={`${id}-handle`}>
            <Icon name="reorder-three" tone="muted" />
          </View>
        </Sortable.Handle>
      </View>
      <View style={styles.below}>
        {open && <RepOptions row={row} index={index} />}
        <Problems row={row} testID={id} />
      </View>
    </InView>
  );
}

const styles = StyleSheet.create({
  rep: { backgroundColor: color.card, borderRadius: corner.md },
  across: { flexDirection: 'row', alignItems: 'flex-start' },
  tight: { marginHorizontal: -space.xs },
  columns: { paddingHorizontal: size.touch },
  cells: { gap: space.xs },
  cell: { flex: 1 },
  end: {
    width: size.touch,
    height: size.touch + 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: color.fill,
  },
  numberOpen: { backgroundColor: color.text },
  below: { paddingHorizontal: space.md },
});
