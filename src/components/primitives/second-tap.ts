import type { GestureResponderEvent } from 'react-native';

const WITHIN_MS = 350;
const WITHIN_POINTS = 30;

let last = { at: -Infinity, x: 0, y: 0 };

/** Whether a press is the second half of a double tap. A screen reader's press has no position. */
export function isSecondTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x, pageY: y, timestamp: at } = event?.nativeEvent ?? {};
  if (x === undefined || y === undefined || at === undefined) return false;
  if (Math.abs(at - last.at) < WITHIN_MS && Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS)
    return true;
  last = { at, x, y };
  return false;
}
