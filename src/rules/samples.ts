import catalog from '../assets/samplePrograms.json';
import type { Program, ProgramInput } from '../types/programs';
import type { Quote } from '../types/quotes';
import type { Moment } from '../types/time';
import { DEFAULT_CURRENCY } from './currencies';
import { daysAfter, yearOf } from './days';
import { lineForProgram } from './quotes/lines';
import { numberOfSerial, SERIALS_PER_YEAR } from './quotes/numbering';
import { totalsOf } from './quotes/totals';

const SAMPLE_QUOTES = [
  {
    clientName: 'Dana Whitfield',
    clientCompany: 'Birch & Vale',
    clientEmail: 'dana@example.com',
    clientPhone: '+1 202 555 0117',
    status: 'sent',
    validDays: 14,
    discountPct: 5,
    notes: 'Prefers to start after the spring board meeting.',
    programTitles: ['Leadership Team Alignment', 'Quarterly Planning Cadence'],
  },
  {
    clientName: 'Marcus Oyelaran',
    clientCompany: 'Harbourline Logistics',
    clientEmail: 'marcus@example.org',
    clientPhone: '+1 202 555 0163',
    status: 'draft',
    validDays: 30,
    discountPct: 0,
    notes: '',
    programTitles: ['Executive Coaching Intensive'],
  },
] as const;

/** What a first launch starts with. */
export function sampleRecords(
  { today, now }: Moment,
  newId: () => string,
): { programs: Program[]; quotes: Quote[] } {
  const stamp = {
    currency: DEFAULT_CURRENCY,
    isSample: true,
    createdAt: now,
    updatedAt: now,
  };
  const programs = (catalog as Omit<ProgramInput, 'currency'>[]).map(
    program => ({ ...program, ...stamp, id: newId() }),
  );
  const quotes = SAMPLE_QUOTES.map(
    ({ validDays, programTitles, ...sample }, index): Quote => {
      const lines = programs
        .filter(({ title }) => programTitles.some(wanted => wanted === title))
        .map(program => ({ ...lineForProgram(program), id: newId() }));
      const log: Quote['log'] = [{ kind: 'created', day: today }];
      if (sample.status === 'sent') {
        log.push({ kind: 'status', from: 'draft', to: 'sent', day: today });
      }
      return {
        ...sample,
        ...stamp,
        id: newId(),
        number: numberOfSerial(yearOf(today) * SERIALS_PER_YEAR + index + 1),
        issuedOn: today,
        validUntil: daysAfter(today, validDays),
        totalCents: totalsOf(lines, sample.discountPct).totalCents,
        lines,
        log,
      };
    },
  );
  return { programs, quotes };
}
