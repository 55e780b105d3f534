import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { RowInset } from '@/components/ui/Card';
import { Line } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Caption, Text } from '@/components/ui/Text';
import { useLogbook, useLogState, useToday } from '@/hooks/useLogbook';
import { stampAt } from '@/rowing/calendar';
import { momentLabel } from '@/rowing/dateLabels';
import { plural } from '@/rowing/wording';
import type { SyncPause } from '@/state/logbook';
import { waitingForSync } from '@/state/marks';
import { syncNow } from '@/state/sync';
import { space } from '@/theme';

const CAUSES: Record<SyncPause, (cloud: string) => string> = {
  offline: () => 'You are offline. It carries on when you are back.',
  signedOut: (cloud) =>
    `You are not signed in to ${cloud}. Sign in on this phone, then tap Sync now.`,
  full: (cloud) => `Your ${cloud} is full. Free up some space there, then tap Sync now.`,
  busy: (cloud) => `${cloud} is not answering. Per500 will try again.`,
  refused: (cloud) => `${cloud} refused access. Check that your account allows apps to use it.`,
  erased: (cloud) => `Your log was deleted from ${cloud}. Upload it again, or turn sync off.`,
  accountChanged: (cloud) =>
    `The ${cloud} account has changed. Switch back, or merge this phone's log with that account's.`,
  storage: () => 'This phone is out of space. Free some up, then tap Sync now.',
};

const AGREEMENTS: Partial<Record<SyncPause, string>> = {
  erased: 'Upload again',
  accountChanged: 'Merge the logs',
};

export function SyncStatus() {
  const book = useLogbook();
  const today = useToday();
  const { lastAt, unreadable } = useLogState((state) => state.sync);
  const pause = useLogState((state) => state.syncPause);
  const syncing = useLogState((state) => state.syncing);
  const waiting = useLogState(({ shards }) => waitingForSync(shards).length);

  const backlog = waiting > 0 ? `${plural(waiting, 'change')} waiting` : 'No changes waiting';
  const last = `Last sync: ${lastAt ? momentLabel(stampAt(lastAt), today) : 'never'}`;
  const agreement = pause && AGREEMENTS[pause];

  return (
    <RowInset testID="sync-status">
      {pause && (
        <Notice
          tone="amber"
          title="Sync paused"
          detail={CAUSES[pause](book.services.cloud.account.name)}
        >
          {agreement && (
            <Button
              look="accent"
              label={agreement}
              disabled={syncing}
              onPress={() => syncNow(book, 'agreed')}
              testID="sync-agree"
            />
          )}
        </Notice>
      )}
      <Line spread style={styles.standing}>
        <View accessible style={styles.words}>
          <Text face="smallStrong">{backlog}</Text>
          <Caption>{last}</Caption>
        </View>
        <Button
          face="smallStrong"
          label="Sync now"
          busy={syncing}
          onPress={() => syncNow(book, 'tapped')}
          testID="sync-now"
        />
      </Line>
      {unreadable > 0 && (
        <Notice
          tone="amber"
          title={`${plural(unreadable, 'record')} could not be read`}
          detail="Damaged, or from a newer Per500: update the app. Nothing was changed, and the rest syncs."
          testID="sync-unreadable"
        />
      )}
    </RowInset>
  );
}

const styles = StyleSheet.create({
  standing: { paddingHorizontal: space.sm },
  words: { flexShrink: 1 },
});
