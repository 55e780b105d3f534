import type { ComponentProps } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import type { LoadFailure } from '@/hooks/useOpenLogbook';
import { space } from '@/theme';

/** Fills the screen when the app cannot show anything else. It needs neither the router nor the log. */
export function Trouble(props: Omit<ComponentProps<typeof Blank>, 'icon'>) {
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <Blank heading={1} icon="alert-circle" {...props} />
    </ScrollView>
  );
}

const FAILURES: Record<LoadFailure, { title: string; detail: string }> = {
  unreadable: {
    title: 'Your log could not be opened',
    detail:
      'It has been left as it is. Try again; if that fails, free up some space and restart Per500.',
  },
  newer: {
    title: 'Update Per500 to open your log',
    detail: 'It was saved by a newer version of the app, and has been left as it is.',
  },
};

export function LoadFailed({ failure, onRetry }: { failure: LoadFailure; onRetry(): void }) {
  return (
    <Trouble {...FAILURES[failure]} testID="storage-failed">
      <Button look="accent" label="Retry" onPress={onRetry} testID="storage-retry" />
    </Trouble>
  );
}

const styles = StyleSheet.create({
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.huge,
  },
});
