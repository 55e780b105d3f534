import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Text } from '@/components/ui/Text';
import { color, growth, space } from '@/theme';

export function GoalRing({ percent }: { percent: number }) {
  return (
    <View accessible role="img" aria-label={`${percent}% of your weekly goal`} testID="log-ring">
      <CircularProgress
        size={72}
        width={space.sm}
        fill={percent}
        rotation={0}
        lineCap="round"
        tintColor={color.accent}
        backgroundColor={color.fill}
      >
        {() => (
          <Text face="strong" maxFontSizeMultiplier={growth.none}>
            {percent}%
          </Text>
        )}
      </CircularProgress>
    </View>
  );
}
