import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton } from '@/components/log/AddButton';
import { DraftNotices } from '@/components/log/DraftNotices';
import { LogList } from '@/components/log/LogList';
import { SearchBar } from '@/components/log/SearchBar';
import { WeekCard } from '@/components/log/WeekCard';
import { openEditor } from '@/components/piece/links';
import { DamageNotice } from '@/components/shell/StorageNotices';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { TabHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { usePieces, useToday } from '@/hooks/useLogbook';
import { formatDay } from '@/rowing/dateLabels';
import { searchLog } from '@/rowing/search';
import { space } from '@/theme';

const NO_PIECES = (
  <Blank
    icon="water"
    title="No pieces yet"
    detail="Type any two of distance, time and split. Per500 works out the rest."
    testID="log-empty"
  >
    <Button look="accent" label="Log a piece" onPress={openEditor} />
  </Blank>
);
const NO_MATCH = (
  <Blank
    icon="search"
    title="Nothing matches"
    detail="Try a workout, a type or a word from your notes."
  />
);

export default function LogRoute() {
  const pieces = usePieces();
  const [search, setSearch] = useState<{ query: string; among: number } | null>(null);
  // A new piece ends the search, which might otherwise hide it.
  const query = search && pieces.length <= search.among ? search.query : null;
  const searching = query !== null;
  const found = searchLog(pieces, query ?? '');
  const look = (text: string) => setSearch({ query: text, among: pieces.length });

  return (
    <Screen>
      <TabHeading eyebrow={formatDay(useToday(), 'EEEE d MMM')} title="Log">
        {(pieces.length > 0 || searching) && (
          <Button
            iconOnly
            icon={searching ? 'close' : 'search'}
            label={searching ? 'Close search' : 'Search'}
            onPress={() => (searching ? setSearch(null) : look(''))}
            testID="log-search"
          />
        )}
        <AddButton />
      </TabHeading>
      {searching && <SearchBar query={query} found={found} onChange={look} />}
      <LogList pieces={found} query={query}>
        <View style={styles.header}>
          <DamageNotice />
          <DraftNotices />
          {!searching && <WeekCard />}
          {found.length === 0 && (searching ? NO_MATCH : NO_PIECES)}
        </View>
      </LogList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
});
