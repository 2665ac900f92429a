import { escapeMarkup } from '../words';
import { type Drawing, type Mark, type Palette, tenths } from './drawing';

function paint(mark: Mark, palette: Palette): string {
  const color = palette[mark.ink];
  switch (mark.kind) {
    case 'fill':
      return `<path d="${mark.path}" fill="${color}"/>`;
    case 'stroke':
      return `<path d="${mark.path}" fill="none" stroke="${color}" stroke-width="${mark.width}" stroke-linejoin="round"${mark.dash ? ` stroke-dasharray="${mark.dash.join(' ')}"` : ''}/>`;
    case 'label':
      return `<text x="${tenths(mark.x)}" y="${tenths(mark.y)}" text-anchor="${mark.align}" fill="${color}">${escapeMarkup(mark.text)}</text>`;
  }
}

/** Labels take the surrounding typeface. */
export function paintSvg(
  { width, height, labelSize, marks }: Drawing,
  palette: Palette,
  unit: 'px' | 'pt',
): string {
  const size = `width="${width}${unit}" height="${height}${unit}" viewBox="0 0 ${width} ${height}"`;
  return `<svg ${size} font-size="${labelSize}" style="display:block" aria-hidden="true">${marks.map((mark) => paint(mark, palette)).join('')}</svg>`;
}
