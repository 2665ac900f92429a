// Native views render as named elements. The Skia painter has its own tests with real pixels.
export const Canvas = 'SkiaCanvas';
export const Group = 'SkiaGroup';
export const Path = 'SkiaPath';
export const DashPathEffect = 'SkiaDash';

export const Marker = 'MapMarker';
export default 'MapView';
