import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { ScrollContext } from '@/components/keypad/FieldScroll';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Caption } from '@/components/ui/Text';
import { addReps, moveRep } from '@/draft/reps';
import { LIMITS } from '@/rowing/limits';
import { space } from '@/theme';
import { useEditing, useEditorActions } from './editorStore';
import { RepColumns, RepRow } from './RepRow';

const renderRep = ({ item }: { item: string }) => <RepRow row={item} />;

export function RepList() {
  const keys = useEditing(({ draft }) => draft.reps.map(({ key }) => key));
  const hinted = useEditing(({ draft }) => Boolean(draft.reps[0]?.hints.time));
  const scroll = use(ScrollContext);
  const { change, reshape } = useEditorActions();

  return (
    <Card style={styles.card}>
      {keys.length > 0 && <RepColumns />}
      {keys.length > 0 && (
        <Sortable.Grid
          customHandle
          data={keys}
          renderItem={renderRep}
          rowGap={space.sm}
          overDrag="vertical"
          activeItemScale={1.02}
          dragActivationDelay={0}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          scrollableRef={scroll}
          onDragEnd={({ fromIndex, toIndex }) =>
            change((draft) => moveRep(draft, fromIndex, toIndex))
          }
        />
      )}
      <View style={styles.foot}>
        {keys.length === 0 && (
          <Caption>
            Type reps, work and rest, and the rows appear here. For a pyramid, leave the work empty.
          </Caption>
        )}
        {hinted && <Caption>Grey figures are last time's.</Caption>}
        <Button
          look="bare"
          icon="add"
          label="Add a rep"
          disabled={keys.length >= LIMITS.count.max}
          onPress={() => reshape((draft) => addReps(draft, 1))}
          testID="editor-add-rep"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  foot: { paddingHorizontal: space.md },
});
