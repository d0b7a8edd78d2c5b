import { openEmptyWorkspace } from '../support/records';
import { userRows } from '../support/storedData';
import { actionAt, perform } from '../support/userActions';

// The product's rules, written again in the plainest way and sharing no code with the app.

const MOVES = {
  draft: ['sent'],
  sent: ['approved', 'declined', 'draft'],
  approved: ['draft'],
  declined: ['draft'],
  expired: ['draft'],
};

const hasLapsed = ({ status, validUntil }, today) =>
  ['draft', 'sent'].includes(status) && validUntil < today;

function totalOf(lines, discountPct) {
  const whole = 10n ** 14n;
  const kept = whole - BigInt(discountPct.toFixed(12).replace('.', ''));
  const subtotal = lines.reduce(
    (sum, line) => sum + BigInt(line.quantity * line.unitPriceCents),
    0n,
  );
  return Number((subtotal * kept + whole / 2n) / whole);
}

function nextNumber(quotes, today) {
  const prefix = `Q-${today.slice(0, 4)}-`;
  const taken = Object.values(quotes)
    .filter(({ number }) => number.startsWith(prefix))
    .map(({ number }) => Number(number.slice(prefix.length)));
  return prefix + String(Math.max(0, ...taken) + 1).padStart(4, '0');
}

/** Each changes the model, and says whether the action is allowed. */
const EFFECTS = {
  saveQuote({ quotes, programs, unfinished }, { quoteId, quote, moment }) {
    const saved = {
      number: nextNumber(quotes, moment.today),
      status: 'draft',
      ...quotes[quoteId],
      validUntil: quote.validUntil,
      totalCents: totalOf(quote.lines, quote.discountPct),
      programIds: quote.lines.map(({ programId }) =>
        programs.has(programId) ? programId : null,
      ),
    };
    if (hasLapsed(saved, moment.today)) {
      return false;
    }
    quotes[quoteId] = saved;
    unfinished.delete(quoteId);
    return true;
  },
  changeStatus({ quotes }, { quoteId, status, newDate, moment }) {
    const quote = quotes[quoteId];
    const moved = { status, validUntil: newDate ?? quote?.validUntil };
    const isAllowed =
      MOVES[quote?.status]?.includes(status) && !hasLapsed(moved, moment.today);
    return isAllowed && Object.assign(quote, moved);
  },
  deleteQuote({ quotes, unfinished }, { quoteId }) {
    // A form that was typed in after its quote was deleted belongs to none.
    if (quotes[quoteId]) {
      unfinished.delete(quoteId);
    }
    return delete quotes[quoteId];
  },
  expire: ({ quotes }, { moment }) =>
    Object.values(quotes)
      .filter(quote => hasLapsed(quote, moment.today))
      .map(quote => Object.assign(quote, { status: 'expired' })),
  saveProgram: ({ programs }, { programId }) => programs.add(programId),
  deleteProgram({ programs, quotes }, { programId }) {
    const isQuoted = Object.values(quotes).some(({ programIds }) =>
      programIds.includes(programId),
    );
    return !isQuoted && (programs.delete(programId) || true);
  },
  saveForecast: ({ goals }, { goalId }) => (goals[goalId] ??= 1),
  checkIn: ({ goals }, { goalId }) => goals[goalId] && ++goals[goalId],
  deleteForecast: ({ goals }, { goalId }) => delete goals[goalId],
  saveInquiry: ({ inquiries }, { inquiryId }) => inquiries.add(inquiryId),
  deleteInquiry: ({ inquiries }, { inquiryId }) =>
    inquiries.delete(inquiryId) || true,
  leaveUnfinished: ({ unfinished }, { quoteId }) => unfinished.add(quoteId),
  restore: () => true,
};

const idsOf = rows => new Set(rows.map(({ id }) => id));

const linesOf = (rows, id) =>
  rows.quoteLines
    .filter(({ quoteId }) => quoteId === id)
    .sort((one, other) => one.sortOrder - other.sortOrder);

function modelOf(rows) {
  const model = {
    quotes: {},
    goals: {},
    programs: idsOf(rows.programs),
    inquiries: idsOf(rows.inquiries),
    unfinished: idsOf(rows.unfinishedQuotes),
  };
  for (const { id, number, status, validUntil, totalCents } of rows.quotes) {
    const programIds = linesOf(rows, id).map(({ programId }) => programId);
    model.quotes[id] = { number, status, validUntil, totalCents, programIds };
  }
  for (const { goalId } of [...rows.forecasts, ...rows.forecastLog]) {
    model.goals[goalId] = (model.goals[goalId] ?? 0) + 1;
  }
  return model;
}

/** The status that a quote's log leads to, if each move in it is legal. */
function statusByLog(rows, id) {
  return rows.quoteLog
    .filter(({ quoteId }) => quoteId === id)
    .map(({ event }) => JSON.parse(event))
    .reduce((status, { kind, from, to }) => {
      if (kind === 'status') {
        return from === status && MOVES[from].includes(to) ? to : 'illegal';
      }
      if (kind === 'expired') {
        return ['draft', 'sent'].includes(status) ? kind : 'illegal';
      }
      return status;
    }, 'draft');
}

function expectInvariants(database, rows) {
  const numbers = rows.quotes.map(({ number }) => number);
  expect(new Set(numbers).size).toBe(numbers.length);
  expect(
    rows.quotes.map(({ totalCents, status }) => [totalCents, status]),
  ).toEqual(
    rows.quotes.map(({ id, discountPct }) => [
      totalOf(linesOf(rows, id), discountPct),
      statusByLog(rows, id),
    ]),
  );
  expect(database.pragma('foreign_key_check')).toHaveLength(0);
}

test.each([1, 2, 3])(
  'random user actions keep every invariant (seed %i)',
  async seed => {
    const { database } = await openEmptyWorkspace();
    const model = modelOf(userRows(database));
    const outcomes = new Set();
    for (let step = 0; step < 1000; step++) {
      const action = actionAt(step, seed);
      const { kind } = action;
      const isAllowed = Boolean(EFFECTS[kind](model, action));
      const isAccepted = await perform(action);
      const rows = userRows(database);
      expect({ step, kind, isAccepted, ...modelOf(rows) }).toEqual({
        step,
        kind,
        isAccepted: isAllowed,
        ...model,
      });
      expectInvariants(database, rows);
      outcomes.add(`${kind} ${isAccepted}`);
      rows.quotes.forEach(({ status }) => outcomes.add(status));
    }
    expect([...outcomes]).toEqual(
      expect.arrayContaining([
        ...Object.keys(MOVES),
        'saveQuote false',
        'changeStatus false',
        'deleteProgram false',
        'deleteProgram true',
        'restore true',
      ]),
    );
  },
);
