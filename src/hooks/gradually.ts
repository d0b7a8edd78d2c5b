import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a long list's items to render so far. The first screenful comes
 * at once, and the rest follow in batches that a tap or keystroke can
 * interrupt. Once it has caught up, items added later show at once.
 */
export function useGradualCount(total: number, batch: number): number {
  const atMost = (count: number): number => (count < total ? count : Infinity);
  const [count, setCount] = useState(atMost(batch));
  const next = atMost(count + batch);
  useEffect(() => {
    if (next > count) {
      const timer = setTimeout(() => startTransition(() => setCount(next)), 16);
      return () => clearTimeout(timer);
    }
  }, [count, next]);
  return count;
}
