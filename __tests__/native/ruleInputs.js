import fc from 'fast-check';
import { CURRENCIES } from '../../src/rules/currencies';
import { daysAfter } from '../../src/rules/days';
import { calculateForecast } from '../../src/rules/forecasts/formula';
import { FORECAST_RULES } from '../../src/rules/forecasts/inputs';
import { priceRule } from '../../src/rules/money';
import { DISCOUNT_RULE } from '../../src/rules/quotes/totals';
import { awkwardLine, awkwardParagraphs } from '../support/awkwardText';

export const whole = (min, max) => fc.integer({ min, max });
const hundredths = (min, max) => whole(min * 100, max * 100).map(n => n / 100);
const textOf = (pieces, maxLength) =>
  fc.string({ unit: fc.constantFrom(...pieces), maxLength });

export const marks = fc.constantFrom(
  { decimal: '.', grouping: ',' },
  { decimal: ',', grouping: '.' },
  { decimal: ',', grouping: '\u00A0' },
  { decimal: '.', grouping: '’' },
);
export const currency = fc.oneof(
  fc.constantFrom('USD', 'EUR', 'JPY', 'BHD'),
  fc.constantFrom(...CURRENCIES.map(({ code }) => code)),
);
export const cents = fc.oneof(whole(0, 1e6), whole(0, 1e13));

export const numberRule = fc.oneof(
  currency.map(code => priceRule('Unit price', code)),
  fc.constantFrom(DISCOUNT_RULE, ...Object.values(FORECAST_RULES)),
);
export const typedNumber = fc.oneof(
  fc.stringMatching(/^[$+]?\d{1,3}([,. ']\d{3})?([.,]\d{0,3})?%?$/),
  textOf([..."0123456789,. '’\u00A0$€%+-−e２٣٫", 'USD', '000'], 6),
);

export const lines = fc.array(
  fc.record({ quantity: whole(1, 500), unitPriceCents: whole(0, 1e9) }),
);
export const discount = fc.oneof(
  hundredths(0, 100),
  whole(0, 1e14).map(n => n / 1e12),
);
export const subtotalAndBudget = fc
  .tuple(cents, cents)
  .map(pair => pair.sort((a, b) => b - a));

// The days on which clocks change in Los Angeles and in Auckland.
const clockChanges = ['2027-03-14', '2027-11-07', '2027-04-04', '2027-09-26'];
export const day = fc
  .tuple(
    fc.constantFrom(...clockChanges),
    fc.oneof(whole(-1, 1), whole(0, 9e3)),
  )
  .map(([start, count]) => daysAfter(start, count));

// After 2037 Hermes guesses at clock changes: an instant can be an hour out.
export const dayBefore2038 = day.filter(text => text < '2038');

export const anyText = fc.oneof(
  textOf([...'İIıßẞΣσςŁłÜüǅﬁ½Ａйё한が́’%_ \t\n\0\uFEFF\u2028🎉', '\uD83C'], 12),
  // Latin, Greek and Cyrillic: the engines differ on letters new to Unicode.
  fc.string({ unit: whole(0x20, 0x4ff).map(String.fromCharCode) }),
);

export const goalAndToday = fc
  .record({
    today: day,
    daysAhead: whole(0, 400),
    totalMilestones: whole(40, 99),
    completedMilestones: whole(0, 40),
    remainingUnits: hundredths(0, 500),
    weeklyVelocity: hundredths(0.5, 40),
    focusHours: hundredths(0, 80),
    efficiencyPct: hundredths(-50, 50),
    bufferDays: whole(0, 90),
  })
  .map(({ today, daysAhead, ...goal }) => [
    { ...goal, targetDate: daysAfter(today, daysAhead) },
    today,
  ]);
export const calculation = goalAndToday.map(args => calculateForecast(...args));
export const lateCalculation = calculation.filter(c => c.varianceDays > 0);

export const typedPhone = fc.stringMatching(
  /^(Mobile: )?(\+\d\d? |0044 )?(\(0\) ?)?\d{2,4}[ ./-]\d{3,7}( ?(x|ext\. |#)\d{1,3})?$/,
);
export const dialable = fc.record({
  number: fc.stringMatching(/^\+?\d{3,15}$/),
  extension: fc.option(fc.stringMatching(/^\d{1,6}$/)),
});
export const typedEmail = fc.oneof(
  fc.emailAddress(),
  fc.constantFrom('Ann <ANN@example.com>', 'jörg@müller.example'),
  awkwardLine,
);
export const mail = fc.record({
  to: typedEmail,
  subject: awkwardLine,
  body: fc.oneof(awkwardParagraphs, anyText),
});
export const mapScheme = fc.constantFrom('geo', 'maps');
export const firm = fc.record({
  name: awkwardLine,
  office: fc.record({ addressText: awkwardParagraphs }),
  contact: fc.record({ phone: typedPhone, email: typedEmail }),
});
