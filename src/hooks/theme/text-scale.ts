import { useWindowDimensions } from 'react-native';

/** `applied` is the part that the app must apply itself: phones scale text on their own. */
export function useTextScale(): { scale: number; applied: number } {
  return { scale: useWindowDimensions().fontScale, applied: 1 };
}
