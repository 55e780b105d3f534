import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon, IconPlate } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Caption, ErrorText, Text } from '@/components/ui/Text';
import { useLogbook, useLogState } from '@/hooks/useLogbook';
import { useScreenFit } from '@/hooks/useScreenFit';
import { dotted } from '@/rowing/wording';
import { size, space } from '@/theme';
import { usePurchase } from './usePurchase';

export const UNLOCK_TITLE = 'Unlock Per500 Pro';

const FEATURES = [
  { icon: 'stats-chart', name: 'Trends and goals', detail: 'Volume, split trend and targets' },
  { icon: 'download', name: 'Logbook import', detail: 'Bring in your Concept2 seasons' },
  { icon: 'cloud', name: 'Sync', detail: 'Through your own cloud account' },
  { icon: 'grid', name: 'Widget', detail: "This week's meters on your home screen" },
  { icon: 'person', name: 'Athlete profile', detail: 'Weight class and heart-rate zones' },
] as const;

export function UnlockOffer() {
  const { billing } = useLogbook().services;
  const pending = useLogState((state) => state.purchasePending);
  const { busy, message, buy, restore } = usePurchase();
  const { short } = useScreenFit();
  const [price, setPrice] = useState<string | null>(null);

  // Asked again after each attempt, in case the store was out of reach.
  useEffect(() => {
    if (!price && !busy) void billing.price().then(setPrice);
  }, [billing, busy, price]);

  return (
    <>
      {FEATURES.map(({ icon, name, detail }) => (
        <View key={name} style={styles.feature}>
          {short ? (
            <Icon name={icon} tone="activeTab" size={size.iconSmall} />
          ) : (
            <IconPlate name={icon} tone="activeTab" />
          )}
          <View style={styles.words}>
            <Text face="strong">{name}</Text>
            {!short && <Caption>{detail}</Caption>}
          </View>
        </View>
      ))}
      {pending && (
        <Notice
          tone="amber"
          title="Your purchase is pending"
          detail="Pro unlocks as soon as the store approves it."
          testID="unlock-pending"
        />
      )}
      {message && <ErrorText testID="unlock-message">{message}</ErrorText>}
      <Button
        look="accent"
        label={dotted('Unlock', price)}
        busy={busy === 'purchaseUnlock'}
        onPress={buy}
        testID="unlock-buy"
      />
      <Button
        label="Restore purchase"
        busy={busy === 'restore'}
        onPress={restore}
        testID="unlock-restore"
      />
      <Caption align="center">Pay once. No subscription, no ads, no data collected.</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
