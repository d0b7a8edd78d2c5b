import fc, { tuple } from 'fast-check';
import { awkwardParagraphs } from '../support/awkwardText';
import { bundleForEngines } from '../support/hermes';
import * as any from './ruleInputs';

/** Each rule, as file.function under src/rules, and its list of arguments. */
const RULES = {
  'typedNumbers.readNumber': tuple(any.typedNumber, any.numberRule, any.marks),
  'money.formatMoney': tuple(any.cents, any.currency, any.marks),
  'money.toMinorUnits': tuple(any.whole(0, 1e9), any.currency),
  'quotes/totals.totalsOf': tuple(any.lines, any.discount),
  'quotes/totals.discountToFit': any.subtotalAndBudget,
  'days.daysAfter': tuple(any.day, any.whole(-400, 40000)),
  'days.daysBetween': tuple(any.day, any.day),
  'days.noonOf': tuple(any.dayBefore2038),
  'days.isDay': tuple(fc.stringMatching(/^202[78]-[01][0-2]-[0-3]\d$/)),
  'days.formatDay': tuple(any.day),
  'text.cleanParagraphs': tuple(any.anyText),
  'search.searchWordsOf': tuple(any.anyText),
  'emailAddresses.isEmail': tuple(any.typedEmail),
  'documents/fileNames.fileNameFrom': tuple(any.anyText),
  'forecasts/formula.calculateForecast': any.goalAndToday,
  'forecasts/levers.leversOf': tuple(any.lateCalculation),
  'forecasts/advice.suggestionsOf': tuple(any.lateCalculation, any.marks),
  'forecasts/advice.scenariosOf': tuple(any.calculation, any.marks),
  'forecasts/steps.stepsOf': tuple(any.calculation, any.marks),
  'handoffs/phoneLinks.readPhone': tuple(any.typedPhone),
  'handoffs/phoneLinks.phoneLink': tuple(any.dialable),
  'handoffs/mailLinks.mailLink': tuple(any.mail),
  'handoffs/mapLinks.mapLink': tuple(awkwardParagraphs, any.mapScheme),
  'handoffs/contactCards.contactCard': tuple(any.firm),
};

const input = Object.entries(RULES).map(([rule, args]) => ({
  rule,
  calls: fc.sample(args),
}));

let bundle;
beforeAll(() => {
  bundle = bundleForEngines('__tests__/native/callRules.js');
});

describe.each([
  ['America/Los_Angeles', '2027-01-15T20:00:00.000Z'],
  ['Pacific/Auckland', '2027-01-14T23:00:00.000Z'],
])('in %s', (timeZone, noon) => {
  const answersOn = (engine, asked) =>
    JSON.parse(engine({ input: asked, timeZone }));

  let onHermes;
  let onNode;
  beforeAll(() => {
    onHermes = answersOn(bundle.onHermes, input);
    onNode = answersOn(bundle.onNode, input);
  });

  test('Hermes keeps that zone’s time', () => {
    const asked = [{ rule: 'days.noonOf', calls: [['2027-01-15']] }];

    expect(answersOn(bundle.onHermes, asked)).toEqual([[noon]]);
  });

  test.each(input.map(({ rule, calls }, index) => [rule, calls, index]))(
    '%s answers on Hermes as on Node',
    (rule, calls, index) => {
      const withArguments = answers =>
        answers[index].map((answer, call) => ({ args: calls[call], answer }));

      expect(withArguments(onHermes)).toEqual(withArguments(onNode));
      // Inputs that all got the same answer would prove little.
      expect(new Set(onNode[index].map(JSON.stringify)).size).toBeGreaterThan(
        1,
      );
    },
  );
});
