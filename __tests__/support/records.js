import { openWorkspace } from '../../src/api/workspace';
import { calculateForecast } from '../../src/rules/forecasts/formula';
import { memoryDriver } from './memoryDriver';

export const US_MARKS = { decimal: '.', grouping: ',' };

export const on = today => ({ today, now: `${today}T12:00:00.000Z` });
export const MONDAY = on('2027-03-01');

/** Opens a migrated, unseeded database, and returns its driver. */
export async function openEmptyWorkspace(driver = memoryDriver()) {
  const opening = await openWorkspace(async () => driver);
  if (opening !== 'open') {
    throw new Error(`The database is ${opening}`);
  }
  return driver;
}

export const aLine = changes => ({
  programId: null,
  programTerms: null,
  description: 'Workshop',
  quantity: 1,
  unitPriceCents: 200000,
  ...changes,
});

export const aQuoteInput = changes => ({
  clientName: 'Ann Lee',
  clientCompany: 'Acme',
  clientEmail: 'ann@example.com',
  clientPhone: null,
  currency: 'USD',
  lines: [aLine()],
  discountPct: 0,
  validUntil: '2027-03-31',
  notes: '',
  ...changes,
});

export const aProgramInput = changes => ({
  title: 'Manager Basics',
  category: 'coaching',
  summary: 'For new managers.',
  outcomes: ['Better one-to-ones', 'Clear delegation'],
  durationWeeks: 8,
  sessions: 6,
  priceMinCents: 200000,
  priceMaxCents: 350000,
  currency: 'USD',
  ...changes,
});

/** From MONDAY, it lands on 12 Apr 2027, 14 days early. */
export const aGoalInput = changes => ({
  title: 'Launch the academy',
  totalMilestones: 10,
  completedMilestones: 4,
  remainingUnits: 60,
  weeklyVelocity: 10,
  focusHours: 20,
  efficiencyPct: 20,
  targetDate: '2027-04-26',
  bufferDays: 7,
  ...changes,
});

export const anInquiryInput = changes => ({
  name: 'Ann Lee',
  company: 'Acme',
  email: 'ann@example.com',
  phone: '(202) 555-0142 ext. 12',
  topic: 'Team coaching',
  message: 'We have six new managers.\nCan you start in May?',
  ...changes,
});

export const aCalculation = changes =>
  calculateForecast(aGoalInput(changes), MONDAY.today);

export const GERMAN_MARKS = { decimal: ',', grouping: '.' };
export const FRENCH_MARKS = { decimal: ',', grouping: '\u00A0' };
export const SWISS_MARKS = { decimal: '.', grouping: '’' };
export const EVERY_DEVICE = [US_MARKS, GERMAN_MARKS, FRENCH_MARKS, SWISS_MARKS];
