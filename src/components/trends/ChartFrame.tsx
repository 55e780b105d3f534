import { Fragment, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';
import { useScreenFit } from '@/hooks/useScreenFit';
import { color, font, growth, space, tint } from '@/theme';

const HEIGHT = 180;
const LABEL_SIZE = 11;
const ANCHORS = ['start', 'middle', 'end'] as const;

/** Turns a chart's fractions into points inside a card. */
export function useChartBox() {
  const screen = useScreenFit();
  const fontSize = LABEL_SIZE * Math.min(screen.textScale, growth.tight);
  const width = screen.width - 2 * (space.gutter + space.lg + 1);
  const left = fontSize * 3.4;
  const plotWidth = width - left - space.sm;
  const plotHeight = HEIGHT - fontSize * 3;
  return {
    width,
    fontSize,
    plotWidth,
    x: (at: number) => left + at * plotWidth,
    y: (at: number) => fontSize + at * plotHeight,
  };
}

/** A full-height strip that answers for one bar or point, to a finger and to a screen reader. */
interface Strip {
  from: number;
  to: number;
  label: string;
  onPress(): void;
}

interface Props {
  ticks: { y: number; label: string }[];
  /** At the start, the middle and the end. */
  dates: { x: number; label: string }[];
  strips: Strip[];
  stripTestID: string;
  children: ReactNode;
}

export function ChartFrame({ ticks, dates, strips, stripTestID, children }: Props) {
  const { width, fontSize, x, y } = useChartBox();
  const lettering = { fontSize, fontFamily: font.regular, fill: color.muted };
  return (
    <View>
      <View aria-hidden>
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Fragment key={tick.y}>
              <Line x1={x(0)} x2={x(1)} y1={y(tick.y)} y2={y(tick.y)} stroke={color.fill} />
              <Text {...lettering} x={0} y={y(tick.y) + fontSize / 3}>
                {tick.label}
              </Text>
            </Fragment>
          ))}
          {dates.map((date, index) => (
            <Text
              {...lettering}
              key={date.x}
              x={x(date.x)}
              y={HEIGHT - space.xs}
              textAnchor={ANCHORS[index]}
            >
              {date.label}
            </Text>
          ))}
          {children}
        </Svg>
      </View>
      {strips.map(({ from, to, label, onPress }) => (
        <Pressable
          key={from}
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [
            styles.strip,
            { left: x(from), width: x(to) - x(from) },
            pressed && tint('text'),
          ]}
          testID={stripTestID}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0 },
});
