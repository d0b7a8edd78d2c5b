import { startTransition, useEffect, useState } from 'react';

/**
 * How many of a long list's items to render so far. The first screenful comes
 * at once, and the rest follow in batches that a tap or keystroke can interrupt.
 */
export function useGradualCount(total: number, batch: number): number {
  const [count, setCount] = useState(batch);
  useEffect(() => {
    if (count < total) {
      const timer = setTimeout(
        () => startTransition(() => setCount(count + batch)),
        16,
      );
      return () => clearTimeout(timer);
    }
  }, [batch, count, total]);
  return count;
}
