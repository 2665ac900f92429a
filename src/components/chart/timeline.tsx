import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { useTheme } from '@/hooks/theme/use-theme';
import { chartKey, describeChart } from '@/models/charts/panels';
import { dayAt, layOutTimeChart, type TimeChart } from '@/models/charts/time-chart';
import type { Day } from '@/models/day';

import { Hint } from '../text';
import { Canvas } from './canvas';

interface Props {
  chart: TimeChart;
  panelHeight?: number;
  /** A shortcut for fingers: the list and calendar open the same days. */
  onPressDay?(day: Day): void;
}

const LABEL_SIZE = 13;

/** Fills a card. */
export function Timeline({ chart, panelHeight = 110, onPressDay }: Props): ReactNode {
  const { colors, cardWidth, textScale } = useTheme();
  const scale = Math.min(2, textScale);
  const frame = { width: cardWidth, labelSize: LABEL_SIZE * scale };
  const key = chartKey(chart);
  // A scroll takes the touch over, so only a tap is released here.
  const tapping = onPressDay && {
    onStartShouldSetResponder: () => true,
    onResponderRelease: ({ nativeEvent }: GestureResponderEvent) =>
      onPressDay(dayAt(chart, frame, nativeEvent.locationX)),
  };
  return (
    <>
      <View accessible role="img" aria-label={describeChart(chart)} {...tapping}>
        <Canvas
          drawing={layOutTimeChart(chart, frame, panelHeight * Math.sqrt(scale))}
          palette={colors}
        />
      </View>
      {!!key && <Hint>{key}</Hint>}
    </>
  );
}
