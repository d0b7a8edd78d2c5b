import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the user wants text. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A font size or line height at the user's text size. A phone scales them itself. */
export const atUserSize: (
  points: number,
  largestScale?: number,
) => number = points => points;
