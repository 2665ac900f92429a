// Native views render as named elements. The Skia painter has its own tests with real pixels.
export const Canvas = 'SkiaCanvas';
export const Group = 'SkiaGroup';
export const Path = 'SkiaPath';
export const Text = 'SkiaText';
export const DashPathEffect = 'SkiaDash';
export const useFont = (): null => null;

export const Marker = 'MapMarker';
export default 'MapView';
