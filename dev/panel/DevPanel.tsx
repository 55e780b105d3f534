import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { growth, size, space } from '@/theme';
import { DeviceSwitches } from './DeviceSwitches';
import { SampleLogs } from './SampleLogs';

export function DevPanel() {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setOpen(true)}
        style={styles.handle}
        testID="dev-open"
      >
        <Text face="tiny" tone="faint" align="center" maxFontSizeMultiplier={growth.none}>
          dev
        </Text>
      </Pressable>
      {open && (
        <Sheet title="Dev panel" onClose={close}>
          <SampleLogs onDone={close} />
          <DeviceSwitches />
          <Button label="Close" onPress={close} testID="dev-close" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: size.touch,
    height: space.xl,
  },
});
