import type { ReactNode } from 'react';

import { TYPE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/use-theme';
import { type BarChart, layOutBars } from '@/models/charts/bar-chart';

import { Box } from '../primitives';
import { Canvas } from './canvas';

/** Fills a card. */
export function Bars(chart: BarChart): ReactNode {
  const { colors, cardWidth, textScale } = useTheme();
  const drawing = layOutBars(chart, { width: cardWidth, labelSize: TYPE.small.size * textScale });
  return (
    <Box
      accessible
      role="img"
      aria-label={`Bar chart. ${chart.bars.map(({ label }) => label).join('. ')}.`}
    >
      <Canvas drawing={drawing} palette={colors} />
    </Box>
  );
}
