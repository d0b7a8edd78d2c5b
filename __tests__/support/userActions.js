import { restoreBackup } from '../../src/api/backups';
import { checkIn, deleteForecast, saveForecast } from '../../src/api/forecasts';
import { deleteInquiry, saveInquiry } from '../../src/api/inquiries';
import { deleteProgram, saveProgram } from '../../src/api/programs';
import {
  changeQuoteStatus,
  deleteQuote,
  expireQuotes,
  saveQuote,
} from '../../src/api/quotes';
import { saveUnfinishedQuote } from '../../src/api/unfinishedQuotes';
import { daysAfter } from '../../src/rules/days';
import { QUOTE_STATUSES } from '../../src/types/quotes';
import {
  goalInput,
  inquiryInput,
  programInput,
  quoteInput,
  several,
  unfinishedForm,
} from './generatedInputs';
import { randomSource } from './random';
import { on } from './records';
import { backupText, fileOf, ignoreProgress } from './storedData';

const PROGRAMS = several(5, index => ({
  ...programInput(randomSource(index)),
  id: `program-${index}`,
  currency: index < 4 ? 'USD' : 'EUR',
}));

const WEIGHTS = {
  saveQuote: 24,
  changeStatus: 30,
  deleteQuote: 5,
  expire: 5,
  saveProgram: 6,
  deleteProgram: 4,
  saveForecast: 4,
  checkIn: 6,
  deleteForecast: 2,
  saveInquiry: 3,
  deleteInquiry: 2,
  leaveUnfinished: 3,
  restore: 1,
};
const KINDS = Object.entries(WEIGHTS).flatMap(([kind, weight]) =>
  Array(weight).fill(kind),
);

/**
 * What a user does at a step, legal or not. It depends on the step alone, so a
 * run can be picked up anywhere. Step 0 is five weeks before a new year.
 */
export function actionAt(step, seed = 0) {
  const random = randomSource(seed * 100_003 + step * step);
  const { between, chance, pick } = random;
  const moment = on(daysAfter('2026-11-25', Math.floor(step / 4)));
  const { id: programId, ...program } = pick(PROGRAMS);
  return {
    kind: pick(KINDS),
    moment,
    quoteId: `quote-${between(1, 10)}`,
    quote: {
      ...quoteInput(random, moment.today, PROGRAMS),
      validUntil: daysAfter(moment.today, between(-1, 12)),
    },
    status: pick([...QUOTE_STATUSES, 'sent', 'draft']),
    newDate: chance(0.5) ? daysAfter(moment.today, 9) : undefined,
    programId,
    program,
    goalId: `goal-${between(1, 4)}`,
    checkInId: `check-in-${step}`,
    goal: goalInput(random, moment.today),
    inquiryId: `inquiry-${between(1, 4)}`,
    inquiry: inquiryInput(random),
    form: unfinishedForm(random, moment.today),
  };
}

const PERFORMERS = {
  saveQuote: ({ quoteId, quote, moment }) => saveQuote(quoteId, quote, moment),
  changeStatus: ({ quoteId, status, newDate, moment }) =>
    changeQuoteStatus({ id: quoteId, status, validUntil: newDate }, moment),
  deleteQuote: ({ quoteId }) => deleteQuote(quoteId),
  expire: ({ moment }) => expireQuotes(moment),
  saveProgram: ({ programId, program, moment }) =>
    saveProgram(programId, program, moment),
  deleteProgram: ({ programId }) => deleteProgram(programId),
  saveForecast: ({ goalId, goal, moment }) =>
    saveForecast(goalId, goal, moment),
  checkIn: ({ checkInId, goalId, goal, moment }) =>
    checkIn({ id: checkInId, goalId }, goal, moment),
  deleteForecast: ({ goalId }) => deleteForecast(goalId),
  saveInquiry: ({ inquiryId, inquiry, moment }) =>
    saveInquiry(inquiryId, inquiry, moment),
  deleteInquiry: ({ inquiryId }) => deleteInquiry(inquiryId),
  leaveUnfinished: ({ quoteId, form, moment }) =>
    saveUnfinishedQuote({ id: quoteId, quoteId, form, updatedAt: moment.now }),
  restore: async ({ moment }) =>
    restoreBackup(fileOf(await backupText(moment)), ignoreProgress),
};

/** Resolves with whether the app accepted the action. */
export function perform(action) {
  return PERFORMERS[action.kind](action).then(
    result => result?.isDeleted !== false,
    () => false,
  );
}
