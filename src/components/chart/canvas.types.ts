import type { Drawing, Palette } from '@/models/charts/drawing';

export interface CanvasProps {
  drawing: Drawing;
  palette: Palette;
}
