import { Canvas as SkiaCanvas, useFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { FONTS } from '@/constants/theme';

import { FONT_FILES } from '../font-files';
import type { CanvasProps } from './canvas.types';
import { SkiaMarks } from './skia-marks';

export function Canvas({
  drawing: { width, height, labelSize, marks },
  palette,
}: CanvasProps): ReactNode {
  const font = useFont(FONT_FILES[FONTS.regular], labelSize);
  return (
    <SkiaCanvas style={{ width, height }} pointerEvents="none">
      <SkiaMarks marks={marks} palette={palette} font={font} />
    </SkiaCanvas>
  );
}
