import type { MapScheme } from '../../types/handoffs';
import { cleanLine } from '../text';

const QUERY_STARTS: Record<MapScheme, string> = {
  maps: 'maps:?q=',
  geo: 'geo:0,0?q=',
};

/** Asks the device's own maps app to search, so no web site is ever opened. */
export function mapLink(address: string, scheme: MapScheme): string {
  const query = cleanLine(address.trim().replace(/,?\s*\n/g, ', '));
  // Android reads bare brackets as the pin's label.
  const encoded = encodeURIComponent(query)
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
  return QUERY_STARTS[scheme] + encoded;
}
