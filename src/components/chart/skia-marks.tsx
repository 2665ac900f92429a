import { DashPathEffect, Group, Path, type SkFont, Text } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import type { Mark, Palette } from '@/models/charts/drawing';

const SHIFT = { start: 0, middle: 0.5, end: 1 };

function paint(mark: Mark, key: number, color: string, font: SkFont | null): ReactNode {
  switch (mark.kind) {
    case 'fill':
      return <Path key={key} path={mark.path} color={color} />;
    case 'stroke':
      return (
        <Path
          key={key}
          path={mark.path}
          color={color}
          style="stroke"
          strokeWidth={mark.width}
          strokeJoin="round"
        >
          {mark.dash && <DashPathEffect intervals={mark.dash} />}
        </Path>
      );
    case 'label': {
      if (!font) return null;
      const width = font
        .getGlyphWidths(font.getGlyphIDs(mark.text))
        .reduce((sum, glyph) => sum + glyph, 0);
      return (
        <Text
          key={key}
          text={mark.text}
          x={mark.x - SHIFT[mark.align] * width}
          y={mark.y}
          font={font}
          color={color}
        />
      );
    }
  }
}

/** Labels appear once the font has loaded. */
export function SkiaMarks({
  marks,
  palette,
  font,
}: {
  marks: Mark[];
  palette: Palette;
  font: SkFont | null;
}): ReactNode {
  return <Group>{marks.map((mark, index) => paint(mark, index, palette[mark.ink], font))}</Group>;
}
