import type { Program } from '../../types/programs';
import type { ProgramTerms, QuoteLineInput } from '../../types/quotes';
import { countOf } from '../text';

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
