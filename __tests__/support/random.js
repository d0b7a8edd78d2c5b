const MODULUS = 2 ** 31 - 1;

/** The same seed always gives the same choices (Park and Miller's generator). */
export function randomSource(seed) {
  let state = ((seed + 1) * 7_654_321) % MODULUS;
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const between = (min, max) => min + Math.floor(fraction() * (max - min + 1));
  const hex = () =>
    between(0, 2 ** 28 - 1)
      .toString(16)
      .padStart(7, '0');
  let idCount = 0;

  return {
    between,
    chance: probability => fraction() < probability,
    pick: choices => choices[between(0, choices.length - 1)],
    /** A version 7 UUID that sorts after the one before, as the app's do. */
    id: () =>
      `${(++idCount).toString(16).padStart(12, '0')}7${hex().slice(4)}8${hex()}${hex()}0`.replace(
        /^(.{8})(.{4})(.{4})(.{4})/,
        '$1-$2-$3-$4-',
      ),
  };
}
