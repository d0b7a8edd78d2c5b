import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the screen reader finish echoing the key that was typed. */
const PAUSE_MS = 600;

/**
 * Has a phone's screen reader say `text` whenever it changes. A browser's
 * relies on the element's `alert` or `status` role instead.
 */
export function useAnnouncement(text: string | undefined): void {
  const shown = useRef(text);
  useEffect(() => {
    const isNews = text !== shown.current;
    shown.current = text;
    if (text && isNews) {
      const timer = setTimeout(
        () => AccessibilityInfo.announceForAccessibility(text),
        PAUSE_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [text]);
}
