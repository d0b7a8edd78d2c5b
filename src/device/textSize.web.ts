import type * as Phone from './textSize';

const USUAL_PIXELS = 16;

// The browser's font size setting does not reach text that is sized in pixels.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_PIXELS;

export const useFontScale: typeof Phone.useFontScale = () => fontScale;

export const atUserSize: typeof Phone.atUserSize = (
  points,
  largestScale = fontScale,
) => points * Math.min(fontScale, largestScale);
