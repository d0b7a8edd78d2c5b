import { readdirSync, readFileSync } from 'node:fs';
import { restoreBackup } from '../../src/api/backups';
import { eraseRemnants } from '../../src/api/database/remnants';
import { checkIn, deleteForecast, saveForecast } from '../../src/api/forecasts';
import { deleteInquiry, saveInquiry } from '../../src/api/inquiries';
import { deleteProgram, saveProgram } from '../../src/api/programs';
import { deleteQuote, saveQuote } from '../../src/api/quotes';
import { saveRemembered } from '../../src/api/remembered';
import { removeSamples, seedOnce } from '../../src/api/samples';
import {
  deleteUnfinishedQuote,
  saveUnfinishedQuote,
} from '../../src/api/unfinishedQuotes';
import { deleteAllData } from '../../src/api/workspace';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import {
  goalInput,
  inquiryInput,
  programInput,
  quoteInput,
  unfinishedForm,
} from '../support/generatedInputs';
import { memoryDriver } from '../support/memoryDriver';
import { randomSource } from '../support/random';
import { aQuoteInput, MONDAY, openEmptyWorkspace } from '../support/records';
import {
  backupText,
  fileOf,
  ignoreProgress,
  scratchFiles,
} from '../support/storedData';

const { today, now } = MONDAY;
const scratch = scratchFiles();
let driver;
let random;

// Each record carries its id, such as "zq12qz", in its text. Folding leaves that unchanged.
const marked = (input, field, id) => ({
  ...input,
  [field]: `${input[field]} ${id}`,
});

const KINDS = {
  quote: [
    id =>
      saveQuote(
        id,
        marked(quoteInput(random, today, []), 'clientCompany', id),
        MONDAY,
      ),
    deleteQuote,
  ],
  program: [
    id => saveProgram(id, marked(programInput(random), 'title', id), MONDAY),
    deleteProgram,
  ],
  forecast: [
    async id => {
      const goal = marked(goalInput(random, today), 'title', id);
      await saveForecast(id, goal, MONDAY);
      await checkIn({ id: random.id(), goalId: id }, goal, MONDAY);
    },
    deleteForecast,
  ],
  inquiry: [
    id => saveInquiry(id, marked(inquiryInput(random), 'message', id), MONDAY),
    deleteInquiry,
  ],
  'unfinished quote': [
    id => {
      const { marks, values } = unfinishedForm(random, today);
      const form = { marks, values: marked(values, 'notes', id) };
      return saveUnfinishedQuote({ id, quoteId: null, form, updatedAt: now });
    },
    deleteUnfinishedQuote,
  ],
};

/** Of the database and of any journal beside it. */
const storedBytes = () =>
  readdirSync(scratch(''))
    .map(name => readFileSync(scratch(name), 'latin1'))
    .join();

const idsInFile = () => new Set(storedBytes().match(/zq\d+qz/g));

async function countRewrites(work) {
  let count = 0;
  driver.failWhen = ({ sql }) => {
    count += Number(sql === 'VACUUM');
    return false;
  };
  await work();
  return count;
}

beforeEach(async () => {
  random = randomSource(1);
  driver = await openEmptyWorkspace(memoryDriver(scratch('db')));
  driver.database.pragma('synchronous = OFF');
});

describe.each(Object.keys(KINDS))('a deleted %s', kind => {
  const [save, remove] = KINDS[kind];

  test('is zeroed by the delete itself', async () => {
    await save('zq1qz');
    await save('zq2qz');
    await save('zq1qz');
    await remove('zq1qz');
    expect([...idsInFile()]).toEqual(['zq2qz']);
  });

  test('leaves no stale copy in a long-used database, once remnants are erased', async () => {
    const live = [];
    const deleted = [];
    for (let step = 0; step < 2500; step++) {
      const isGrowing = step % 1250 < 800;
      if (isGrowing || live.length === 0) {
        live.push(`zq${random.between(10, 99)}${step}qz`);
        await save(live.at(-1));
      } else {
        deleted.push(...live.splice(random.between(0, live.length - 1), 1));
        await remove(deleted.at(-1));
      }
      if (live.length > 0 && random.chance(0.3)) {
        await save(random.pick(live));
      }
    }
    const inFile = ids => ids.filter(Set.prototype.has, idsInFile());

    expect(await countRewrites(eraseRemnants)).toBe(1);
    expect(inFile(deleted)).toEqual([]);
    expect(inFile(live)).toEqual(live);
  });
});

test.each([
  ['deleting all data', () => deleteAllData()],
  ['a restore', backup => restoreBackup(fileOf(backup), ignoreProgress)],
])('%s leaves none of the old text', async (_, replace) => {
  const emptyBackup = await backupText();
  for (let count = 0; count < 3000; count++) {
    const [save, remove] = random.pick(Object.values(KINDS));
    await random.pick([save, save, remove])(`zq${random.between(1, 600)}qz`);
  }
  await saveRemembered('preparedBy', 'zq1000qz');
  await replace(emptyBackup);
  expect([...idsInFile()]).toEqual([]);
});

test('removing the samples leaves none of their text', async () => {
  await seedOnce(MONDAY);
  expect(storedBytes()).toMatch('Whitfield');
  await removeSamples();
  expect(storedBytes()).not.toMatch(/whitfield|harbourline|cadence/i);
});

describe('the file is rewritten', () => {
  const ifQuick = () => eraseRemnants({ onlyIfQuick: true });

  test('never for saves, nor twice for one delete', async () => {
    await KINDS['unfinished quote'][0]('a');
    await saveQuote('a', aQuoteInput(), MONDAY);
    await saveQuote('a', aQuoteInput(), MONDAY);
    expect(await countRewrites(eraseRemnants)).toBe(0);
    expect(await countRewrites(() => deleteQuote('a'))).toBe(0);
    expect(await countRewrites(ifQuick)).toBe(1);
    expect(await countRewrites(eraseRemnants)).toBe(0);
  });

  test('later if it is large, even after a failure and a restart', async () => {
    const lists = generateWorkspace({ quotes: 400 });
    await storeWorkspace(lists);
    await deleteQuote(lists.quotes[0].id);
    expect(await countRewrites(ifQuick)).toBe(0);

    driver.failWhen = ({ sql }) => sql === 'VACUUM';
    await eraseRemnants();
    driver.database.close();
    driver = await openEmptyWorkspace(memoryDriver(scratch('db')));
    expect(await countRewrites(eraseRemnants)).toBe(1);
  });
});
