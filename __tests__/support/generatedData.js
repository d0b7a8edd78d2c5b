import { writeInParts } from '../../src/api/database/connection';
import { insertingLists } from '../../src/api/recordLists';
import { daysAfter, yearOf } from '../../src/rules/days';
import { calculateForecast } from '../../src/rules/forecasts/formula';
import {
  numberOfSerial,
  SERIALS_PER_YEAR,
} from '../../src/rules/quotes/numbering';
import { isOpen } from '../../src/rules/quotes/status';
import { totalsOf } from '../../src/rules/quotes/totals';
import {
  clientInput,
  goalInput,
  inquiryInput,
  programInput,
  quoteInput,
  several,
  unfinishedForm,
} from './generatedInputs';
import { randomSource } from './random';

const DAYS_IN_BUSINESS = 3 * 365;
const JOURNEYS = [
  [],
  ['sent'],
  ['sent', 'approved'],
  ['sent', 'approved'],
  ['sent', 'declined'],
  ['sent', 'declined', 'draft', 'sent', 'approved'],
];

/** `count` days and instants, oldest first, that end today. */
function momentsUpTo(today, count) {
  return several(count, index => {
    const daysAgo = (1 - (index + 1) / count) * DAYS_IN_BUSINESS;
    const day = daysAfter(today, -Math.floor(daysAgo));
    const morning = Date.parse(`${day}T08:00:00Z`);
    const now = new Date(morning + (1 - (daysAgo % 1)) * 3_600_000);
    return { day, now: now.toISOString() };
  });
}

function historyOf(random, { validUntil, currency }, cents, day, today) {
  const log = [{ kind: 'created', day }];
  if (random.chance(0.2)) {
    const from = { cents: cents + 5000, currency };
    log.push({ kind: 'price', from, to: { cents, currency }, day });
  }
  let status = 'draft';
  for (const to of random.pick(JOURNEYS)) {
    log.push({ kind: 'status', from: status, to, day });
    status = to;
  }
  if (isOpen(status) && validUntil < today) {
    log.push({ kind: 'expired', day: daysAfter(validUntil, 1) });
    status = 'expired';
  }
  return { status, log };
}

function quotesOf(random, count, today, programs) {
  const clients = several(Math.ceil(count / 3), () => clientInput(random));
  let serial = 0;
  return momentsUpTo(today, count).map(({ day, now }) => {
    const input = quoteInput(random, day, programs, random.pick(clients));
    const { totalCents } = totalsOf(input.lines, input.discountPct);
    serial = Math.max(serial, yearOf(day) * SERIALS_PER_YEAR) + 1;
    return {
      ...input,
      ...historyOf(random, input, totalCents, day, today),
      id: random.id(),
      number: numberOfSerial(serial),
      lines: input.lines.map(line => ({ ...line, id: random.id() })),
      totalCents,
      issuedOn: day,
      isSample: false,
      createdAt: now,
      updatedAt: now,
    };
  });
}

function goalOf(random, { day, now }) {
  const goalId = random.id();
  const { title } = goalInput(random, day);
  const checkIns = random.between(0, 4);
  const forecasts = several(checkIns + 1, index => {
    const on = daysAfter(day, 7 * (index - checkIns));
    return {
      ...calculateForecast({ ...goalInput(random, on), title }, on),
      id: index === 0 ? goalId : random.id(),
      goalId,
      cutUnits: 0,
      createdAt: on + now.slice(10),
    };
  });
  const [first, second] = forecasts;
  if (second?.remainingUnits < first.remainingUnits) {
    second.cutUnits = Math.floor(
      (first.remainingUnits - second.remainingUnits) / 2,
    );
  }
  return { ...forecasts.pop(), log: forecasts };
}

/**
 * Three years of a firm's work up to `today`, as the lists of a backup: quotes
 * of about five lines, half as many goals with about two check-ins each, a
 * fifth as many inquiries, and a program for every hundred quotes.
 */
export function generateWorkspace({ quotes, seed = 1, today = '2027-03-01' }) {
  const random = randomSource(seed);
  const moments = share => momentsUpTo(today, Math.ceil(quotes * share));
  const programs = momentsUpTo(today, 8 + Math.floor(quotes / 100)).map(
    ({ now }) => ({
      ...programInput(random),
      id: random.id(),
      isSample: false,
      createdAt: now,
      updatedAt: now,
    }),
  );
  return {
    programs,
    quotes: quotesOf(random, quotes, today, programs),
    forecasts: moments(1 / 2).map(moment => goalOf(random, moment)),
    inquiries: moments(1 / 5).map(({ now }) => ({
      ...inquiryInput(random),
      id: random.id(),
      isFollowedUp: random.chance(0.8),
      createdAt: now,
    })),
    unfinishedQuotes: momentsUpTo(today, 1).map(({ now }) => ({
      id: random.id(),
      quoteId: null,
      form: unfinishedForm(random, today),
      updatedAt: now,
    })),
    remembered: [
      { id: 'currency', value: 'USD' },
      { id: 'preparedBy', value: 'Zoë Lindqvist' },
    ],
  };
}

/** Puts generated lists into the open, empty database. */
export function storeWorkspace(lists) {
  return writeInParts(run =>
    run([...insertingLists(lists), { sql: 'UPDATE meta SET seeded = 1' }]),
  );
}
