import { saveQuote } from '../../src/api/quotes';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { several } from '../support/generatedInputs';
import { bundleForEngines } from '../support/hermes';
import {
  aLine,
  aQuoteInput,
  MONDAY,
  openEmptyWorkspace,
} from '../support/records';
import { backupText } from '../support/storedData';

let bundle;
let backup;
const answerOn = (engine, input) => JSON.parse(engine({ input }));

beforeAll(async () => {
  bundle = bundleForEngines('__tests__/native/rewriteBackup.js');
  await openEmptyWorkspace();
  await storeWorkspace(generateWorkspace({ quotes: 100 }));
  // The most that a regular expression is ever asked to match.
  const lines = several(200, index =>
    aLine({ description: ['a ', '"\\'][index % 2].repeat(5000).trim() }),
  );
  await saveQuote('largest', aQuoteInput({ lines }), MONDAY);
  backup = await backupText();
}, 180_000);

test('Hermes reads a backup, writes it back unchanged, and exports it as Node does', () => {
  const onHermes = answerOn(bundle.onHermes, `\uFEFF${backup}`);
  expect(onHermes.message).toBeUndefined();
  expect(onHermes.backup === backup).toBe(true);
  expect(onHermes.csv === answerOn(bundle.onNode, backup).csv).toBe(true);
});

test('Hermes tells a refusal from any other error', () => {
  expect(answerOn(bundle.onHermes, backup.slice(0, 5000))).toEqual({
    isRefusal: true,
    message: expect.stringContaining('cut short'),
  });
});
