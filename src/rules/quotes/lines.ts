import type { Program } from '../../types/programs';
import type { ProgramTerms, QuoteLineInput } from '../../types/quotes';
import { countOf } from '../text';
import { afterDiscount } from './totals';

/** One of a program, at its minimum price. */
export function lineForProgram(program: Program): QuoteLineInput {
  const { durationWeeks, sessions, outcomes } = program;
  return {
    programId: program.id,
    programTerms: { durationWeeks, sessions, outcomes },
    description: program.title,
    quantity: 1,
    unitPriceCents: program.priceMinCents,
  };
}

/** "8 weeks · 6 sessions" */
export function formatTerms({
  durationWeeks,
  sessions,
}: Omit<ProgramTerms, 'outcomes'>): string {
  return `${countOf(durationWeeks, 'week')} · ${countOf(sessions, 'session')}`;
}

/** Where a unit price falls after the discount, if that is outside the program's range. */
export function outsideRange(
  program: Program,
  unitPriceCents: number,
  discountPct: number,
): 'below' | 'above' | null {
  const net = afterDiscount(unitPriceCents, discountPct);
  if (net < program.priceMinCents) {
    return 'below';
  }
  return net > program.priceMaxCents ? 'above' : null;
}
