import type { MapScheme } from '../types/handoffs';

export const knowsIfLinksOpen: boolean = false;

export function mapScheme(): MapScheme {
  return /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? 'maps' : 'geo';
}

/** A page cannot tell whether an app took the link, only that a tab was refused. */
export async function openLink(url: string): Promise<boolean> {
  if (url.startsWith(`${mapScheme()}:`)) {
    // The page stays put, and a computer with no maps app gets no blank tab.
    window.location.assign(url);
    return true;
  }
  // Mail and calls may be handled by a web site, which must not replace this page.
  const tab = window.open(url);
  if (tab) {
    tab.opener = null;
  }
  return tab !== null;
}
