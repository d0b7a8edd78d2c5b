export const LIMITS = {
  quantity: 1_000_000,
  quoteLines: 200,
  /** In minor units. */
  amount: 10 ** 13,
  lineCharacters: 200,
  longCharacters: 10_000,
} as const;
