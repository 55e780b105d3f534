import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Card } from './Card';
import { Eyebrow, Text } from './Text';

export function Steps({ title, steps }: { title: string; steps: readonly string[] }) {
  return (
    <Card>
      <Eyebrow heading={2}>{title}</Eyebrow>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text tone="activeTab">{index + 1}</Text>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
