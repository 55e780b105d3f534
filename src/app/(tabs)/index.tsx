import { View } from 'react-native';
import { AddButton, addPiece } from '@/components/log/AddButton';
import { LogList } from '@/components/log/LogList';
import { WeekCard } from '@/components/log/WeekCard';
import { DamageNotice } from '@/components/shell/StorageNotices';
import { Blank } from '@/components/ui/Blank';
import { Button } from '@/components/ui/Button';
import { TabHeading } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { usePieces, useToday } from '@/hooks/useLogbook';
import { formatDay } from '@/rowing/dateLabels';

export default function LogRoute() {
  return (
    <Screen>
      <TabHeading eyebrow={formatDay(useToday(), 'EEEE d MMM')} title="Log">
        <AddButton />
      </TabHeading>
      <LogList
        pieces={usePieces()}
        header={
          <View>
            <DamageNotice />
            <WeekCard />
          </View>
        }
        empty={
          <Blank
            icon="water"
            title="No pieces yet"
            detail="Type any two of distance, time and split. Per500 works out the rest."
            testID="log-empty"
          >
            <Button look="accent" label="Log a piece" onPress={addPiece} />
          </Blank>
        }
      />
    </Screen>
  );
}
