import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavBar } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { SheetPanel } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePro } from '@/hooks/useLogbook';
import { UNLOCK_TITLE, UnlockOffer } from './UnlockOffer';

/**
 * Shows the Unlock sheet in place of its children. It stands inside the screen, so it holds
 * however the screen was reached, and a purchase leaves the rower where they were going.
 */
export function ProGate({ children, overTabs }: { children: ReactNode; overTabs?: boolean }) {
  if (usePro()) return children;
  return (
    <View style={styles.gate}>
      <SheetPanel overTabs={overTabs} testID="unlock-sheet">
        <Text heading={2} face="large">
          {UNLOCK_TITLE}
        </Text>
        <UnlockOffer />
      </SheetPanel>
    </View>
  );
}

export function ProScreen({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Screen>
      <NavBar title={title} />
      <ProGate>{children}</ProGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gate: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
