import type { spaceKeyProps as OnPhones } from './space-key';

export const spaceKeyProps: typeof OnPhones = (onPress) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  },
});
