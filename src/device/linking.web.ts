import type { MapScheme } from '../types/handoffs';

export const knowsIfLinksOpen: boolean = false;

export function mapScheme(): MapScheme {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'maps' : 'geo';
}

/** A page cannot tell whether an app took the link, only that a tab was refused. */
export async function openLink(url: string): Promise<boolean> {
  // In this tab, a webmail handler would replace the app and a prompt would block it.
  const tab = window.open(url);
  if (tab) {
    tab.opener = null;
  }
  return tab !== null;
}
