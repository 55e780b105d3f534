import { StyleSheet, View } from 'react-native';
import { Caption } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { totalMeters } from '@/rowing/figures';
import type { Log } from '@/rowing/piece';
import { dotted, formatMeters, plural } from '@/rowing/wording';
import { space } from '@/theme';

interface Props {
  query: string;
  found: Log;
  onChange(query: string): void;
}

export function SearchBar({ query, found, onChange }: Props) {
  return (
    <View style={styles.search}>
      <TextField
        autoFocus
        label="Search the log"
        placeholder="2k, 8x500, 30:00, test or a note"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        testID="log-search-input"
      />
      <View role="status" aria-live="polite">
        <Caption testID="log-search-summary">
          {dotted(plural(found.length, 'piece'), formatMeters(totalMeters(found)))}
        </Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
