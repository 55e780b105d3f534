import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Text';
import { fillDown } from '@/draft/editing';
import { fillTargets } from '@/draft/reps';
import { soundFigures } from '@/draft/row';
import { formatTime } from '@/rowing/clock';
import { totalsOf } from '@/rowing/figures';
import { dotted } from '@/rowing/wording';
import { growth, size, space } from '@/theme';
import { useEditing, useEditorActions } from './editorStore';

/** Above the keypad: how the set stands, and Fill for the remaining reps. */
export function FillBar() {
  const remaining = useEditing(({ draft, focus }) =>
    focus ? fillTargets(draft, focus).length : 0,
  );
  const progress = useEditing(({ draft: { reps } }) => {
    const rowed = reps.flatMap((rep) => soundFigures(rep) ?? []);
    const average = rowed.length > 0 && `avg ${formatTime(totalsOf(rowed).splitTenths)}`;
    return reps.length > 0 && dotted(`${rowed.length} of ${reps.length}`, average);
  });
  const { apply } = useEditorActions();
  if (!progress) return null;

  return (
    <View style={styles.bar}>
      <Caption maxFontSizeMultiplier={growth.tight} style={styles.progress}>
        {progress}
      </Caption>
      <Button
        icon="arrow-down"
        label="Fill"
        disabled={remaining === 0}
        onPress={() => apply(fillDown)}
        style={styles.fill}
        testID="editor-fill"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  progress: { flex: 1 },
  fill: { minHeight: size.touch },
});
