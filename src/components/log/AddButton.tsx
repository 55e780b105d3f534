import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { openEditor } from '@/components/piece/links';
import { Button } from '@/components/ui/Button';
import { useLogState } from '@/hooks/useLogbook';

const DOUBLE_TAP_MS = 300;

/** It sits where the editor's Save was, so it lets the second half of a double tap go by. */
export function AddButton() {
  const toast = useLogState((state) => state.toast);
  const [settled, setSettled] = useState(toast);

  useEffect(() => {
    const timer = setTimeout(() => setSettled(toast), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const deaf = toast !== null && toast !== settled;
  return (
    <View>
      <Button
        iconOnly
        look="accent"
        icon="add"
        label="Add a piece"
        onPress={openEditor}
        testID="log-add"
      />
      {deaf && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
