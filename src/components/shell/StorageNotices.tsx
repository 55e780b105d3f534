import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ErrorText } from '@/components/ui/Text';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { flushAndReport } from '@/state/toast';
import { color, growth, space } from '@/theme';

/** Stays under every screen while anything is not stored. */
export function UnsavedBar() {
  const book = useLogbook();
  const { bottom } = useSafeAreaInsets();
  if (!useLogState((state) => state.unsaved)) return null;
  return (
    <View style={[styles.bar, { paddingBottom: bottom + space.sm }]} testID="storage-unsaved">
      <ErrorText maxFontSizeMultiplier={growth.tight} style={styles.words}>
        Changes are not saved yet. Free up some space and keep Per500 open.
      </ErrorText>
      <Button
        label="Retry"
        onPress={() => flushAndReport(book, { tone: 'plain', title: 'Everything is saved' })}
        testID="storage-retry"
      />
    </View>
  );
}

export function DamageNotice() {
  const book = useLogbook();
  if (!useLogState((state) => state.damageNotice)) return null;
  return (
    <Notice
      tone="amber"
      title="Some stored data was damaged"
      detail="The rest of your log is here. A copy of the damaged part is kept, under Export CSV in Settings."
      testID="storage-damaged"
    >
      <Button label="OK" onPress={() => book.setState({ damageNotice: false })} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderTopColor: color.error,
    backgroundColor: color.card,
  },
  words: { flex: 1 },
});
