import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dotted } from '@/rowing/wording';
import { corner, space, tint, type Tone } from '@/theme';
import { Line } from './Line';
import { Text } from './Text';

interface Props {
  tone: Tone;
  title: string;
  detail?: string;
  /** Buttons for what to do about it. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({ tone, title, detail, children, testID }: Props) {
  useAnnouncement(dotted(title, detail));
  return (
    <View style={[styles.notice, tint(tone)]} testID={testID}>
      <View accessible role="alert">
        <Text face="strong" tone={tone}>
          {title}
        </Text>
        {detail ? <Text face="small">{detail}</Text> : null}
      </View>
      {children ? <Line>{children}</Line> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: corner.md, padding: space.md, gap: space.sm },
});
