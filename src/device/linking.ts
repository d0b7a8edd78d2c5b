import { Linking, Platform } from 'react-native';
import type { MapScheme } from '../types/handoffs';

export const knowsIfLinksOpen: boolean = true;

export function mapScheme(): MapScheme {
  return Platform.OS === 'ios' ? 'maps' : 'geo';
}

/**
 * Hands a link to another app, and resolves with whether one took it. The
 * system's errors are dropped, since they quote the whole link.
 */
export async function openLink(url: string): Promise<boolean> {
  if (!(await Linking.canOpenURL(url).catch(() => false))) {
    return false;
  }
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects when the user cancels its call prompt.
    return Platform.OS === 'ios' && url.startsWith('tel:');
  }
}
