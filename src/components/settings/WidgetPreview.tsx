import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Caption, Eyebrow, Text } from '@/components/ui/Text';
import { useLogState, useToday } from '@/hooks/useLogbook';
import { widgetFace } from '@/rowing/widget';
import { widgetFigures } from '@/state/widget';
import { growth } from '@/theme';

export function WidgetPreview() {
  const { eyebrow, headline, progress } = widgetFace(
    useLogState(useShallow(widgetFigures)),
    useToday(),
  );
  return (
    <Card style={styles.widget} testID="widget-preview">
      <View>
        <Eyebrow>{eyebrow}</Eyebrow>
        <Text face="large" maxFontSizeMultiplier={growth.tight}>
          {headline}
        </Text>
      </View>
      {progress && <ProgressBar label="This week's progress" percent={progress.filled} />}
      {progress && <Caption>{progress.line}</Caption>}
    </Card>
  );
}

const styles = StyleSheet.create({
  widget: {
    alignSelf: 'center',
    justifyContent: 'center',
    minWidth: 170,
    minHeight: 150,
    maxWidth: '100%',
  },
});
