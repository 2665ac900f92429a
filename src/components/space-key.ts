/** Props that let the space bar work a checkbox, radio, switch or tab. Phones need none. */
export function spaceKeyProps(_onPress: () => void): object {
  return {};
}
