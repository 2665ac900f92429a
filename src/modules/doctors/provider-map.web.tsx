import type { ProviderMapProps } from './provider-map.types';

/** Importing the map package crashes a browser, so there the list stands alone. */
export function ProviderMap(_props: ProviderMapProps): null {
  return null;
}
