import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ExportRows } from '@/components/transfer/ExportRows';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Text';
import { space } from '@/theme';
import { Trouble } from './Trouble';

/** Whatever failed to draw, the rower can still get their log out. */
export function Crashed({ error, retry }: ErrorBoundaryProps) {
  return (
    <Trouble
      title="Something went wrong"
      detail="Your log is safe. Try again, or export it first."
      testID="crashed"
    >
      <View style={styles.actions}>
        <Button look="accent" label="Try again" onPress={retry} testID="crashed-retry" />
        <ExportRows />
        <Caption selectable>{error.message}</Caption>
      </View>
    </Trouble>
  );
}

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: space.md },
});
