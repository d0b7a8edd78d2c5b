import type { Buzz } from './haptics';

/** A browser has no haptics. */
export const buzz: Buzz = () => {};
