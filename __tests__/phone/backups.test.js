import * as files from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { deleteQuote } from '../../src/api/quotes';
import { pickUserFile } from '../../src/device/userFiles';
import { generateWorkspace, storeWorkspace } from '../support/generatedData';
import { fill, launch, openTab, settle, tap } from '../support/phoneApp';
import { openEmptyWorkspace } from '../support/records';
import { backupText, userRows } from '../support/storedData';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/phoneFiles'),
);

const CANCELLED = { code: 'OPERATION_CANCELED' };
const COPY = '/my caches/6f1c2a9e-3b7d-4c58-9a10-5e2f8d7c4b31/picked';

/** What the user saved, by file name. */
let saved;

function offerFile(content, details) {
  const bytes = Buffer.from(content);
  pick.mockResolvedValue([
    { uri: 'content://drive/1', size: bytes.length, ...details },
  ]);
  keepLocalCopy.mockImplementation(async () => {
    files.disk.set(COPY, bytes);
    return [{ status: 'success', localUri: `file://${encodeURI(COPY)}` }];
  });
}

beforeEach(() => {
  saved = {};
  files.disk.clear();
  saveDocuments.mockImplementation(async ({ sourceUris: [uri], fileName }) => {
    saved[fileName] = String(files.disk.get(decodeURI(new URL(uri).pathname)));
    return [{ uri: 'content://drive/2', error: null }];
  });
});

async function openWith(quotes) {
  const driver = await openEmptyWorkspace();
  await storeWorkspace(generateWorkspace({ quotes }));
  return launch(driver);
}

async function openSettings(quotes = 3) {
  const driver = await openWith(quotes);
  await tap('Settings');
  return driver;
}

function expectNoCopyLeft() {
  expect([...files.disk.keys()]).toEqual([]);
}

test('back up, delete all and restore gives identical rows, and leaves no copy', async () => {
  const { database } = await openSettings(60);
  await tap('Back up');
  expect(screen.getByText(/Last backup: 1 Mar 2027/)).toBeOnTheScreen();
  expectNoCopyLeft();
  const before = userRows(database);

  await tap('Delete all my data');
  await fill({ 'Type DELETE to confirm': 'DELETE' });
  await tap('Delete');
  expect(userRows(database).quotes).toEqual([]);

  offerFile(saved['coaching-backup-2027-03-01.json'], { size: null });
  await tap('Restore');
  await tap('Back up present data first');
  await tap('Replace all');
  await settle();
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(userRows(database)).toEqual(before);
  expectNoCopyLeft();
});

test('an export is saved as UTF-8 with its byte-order mark', async () => {
  await openSettings(40);
  await tap('Export quotes');
  expect(saved['quotes-2027-03-01.csv']).toMatch(/^\uFEFFQuote number.*🙂/s);
  expect(saveDocuments.mock.lastCall[0].mimeType).toBe('text/csv');
  expectNoCopyLeft();
});

test('cancelling either picker is no error, and no backup', async () => {
  await openSettings();
  saveDocuments.mockRejectedValue(CANCELLED);
  pick.mockRejectedValue(CANCELLED);
  for (const name of ['Back up', 'Restore']) {
    await tap(name);
    expect(screen.queryByText(/could not|Backup saved/)).toBeNull();
  }
  expect(screen.getByText(/Last backup: never/)).toBeOnTheScreen();
  expectNoCopyLeft();
});

test.each([
  [
    'the chosen place refuses the file',
    () => saveDocuments.mockResolvedValue([{ error: 'No output stream' }]),
  ],
  [
    'the disk fills up',
    () => files.appendFile.mockRejectedValueOnce(new Error('ENOSPC')),
  ],
])('a backup is not counted when %s', async (_, arrange) => {
  await openSettings();
  arrange();
  await tap('Back up');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText(/Last backup: never/)).toBeOnTheScreen();
  expectNoCopyLeft();
});

describe('while a backup is being written', () => {
  /** Returns a function that lets the held write go on, or fail. */
  async function startSlowBackup() {
    await openSettings();
    const append = files.appendFile.getMockImplementation();
    let release;
    files.appendFile
      .mockImplementationOnce(append)
      .mockImplementationOnce(async (...piece) => {
        await new Promise((resolve, reject) => {
          release = error => (error ? reject(error) : resolve());
        });
        await append(...piece);
      });
    await tap('Back up');
    return async error => {
      release(error);
      await settle();
    };
  }

  test('coming back to Settings cannot start another over the same file', async () => {
    const release = await startSlowBackup();
    await tap('Back');
    await tap('Settings');
    await tap('Back up');
    await release();
    expect(saveDocuments).toHaveBeenCalledTimes(1);
    expect(
      JSON.parse(saved['coaching-backup-2027-03-01.json']).quotes,
    ).toHaveLength(3);
  });

  test('nothing can be removed, which would take the unsaved file too', async () => {
    const release = await startSlowBackup();
    const rows = () =>
      ['Remove sample records', 'Delete all my data'].map(name =>
        screen.getByRole('button', { name }),
      );
    const areDisabled = () =>
      rows().map(({ props }) => Boolean(props.accessibilityState.disabled));
    const during = areDisabled();
    await release();
    expect([during, areDisabled()]).toEqual([
      [true, true],
      [false, false],
    ]);
  });

  test.each([
    ['gone back', () => tap('Back')],
    ['opened another tab', () => openTab('Quotes')],
  ])('a failure reaches someone who has %s', async (_, leave) => {
    const release = await startSlowBackup();
    await leave();
    await release(new Error('ENOSPC'));
    expect(screen.getByText('Backing up failed')).toBeOnTheScreen();
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });
});

describe('a quote form that is used during a slow “Delete all my data” goes too', () => {
  async function typeQuote() {
    const driver = await openWith(3);
    await openTab('Quotes');
    await tap('New quote');
    await fill({ Company: 'Secret Ltd' });
    await openTab('Momentum');
    return driver;
  }

  async function expectGoneAfter(driver, reachForm) {
    const { batch } = driver;
    let release;
    await tap('Settings');
    await tap('Delete all my data');
    await fill({ 'Type DELETE to confirm': 'DELETE' });
    driver.batch = async statements => {
      driver.batch = batch;
      await new Promise(resolve => (release = resolve));
      await batch(statements);
    };
    await tap('Delete');
    await reachForm();
    await fill({ 'Client name': 'Ann' });
    release();
    await settle();
    await settle();
    expect(userRows(driver.database).unfinishedQuotes).toEqual([]);
    expect(screen.queryByDisplayValue(/Secret/)).toBeNull();
    expect(screen.queryByText(/Secret/)).toBeNull();
  }

  test('in another tab', async () =>
    expectGoneAfter(await typeQuote(), () => openTab('Quotes')));

  test('in Momentum’s own stack', async () => {
    const driver = await typeQuote();
    screen.unmount();
    await expectGoneAfter(await launch(driver), async () => {
      await tap('Back');
      await tap('Resume');
    });
  });
});

test('a file that cannot be copied is reported', async () => {
  await openSettings();
  offerFile('{}');
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);
  await tap('Restore');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});

test.each([
  [500_000_001, /larger than the 500 MB/],
  [0, /is empty/],
])(
  'a file of %i bytes is refused without copying or reading it',
  async (size, cause) => {
    await openSettings();
    offerFile('{}', { size });
    await tap('Restore');
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(keepLocalCopy).not.toHaveBeenCalled();
    expect(files.read).not.toHaveBeenCalled();
  },
);

test('a file that is not UTF-8 is refused, and its copy removed', async () => {
  await openSettings();
  offerFile(Buffer.from('{"format": "Café"}', 'latin1'));
  await tap('Restore');
  expect(screen.getByText(/other than UTF-8/)).toBeOnTheScreen();
  expectNoCopyLeft();
});

test('a restore that cannot be written says so, changes nothing, and can be tried again', async () => {
  await openEmptyWorkspace();
  offerFile(await backupText());
  const driver = await openSettings();
  const before = userRows(driver.database);
  await tap('Restore');
  driver.failWhen = ({ sql }) => sql.startsWith('INSERT');
  await tap('Replace all');
  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
  expect(userRows(driver.database)).toEqual(before);

  driver.failWhen = undefined;
  await tap('Replace all');
  expect(userRows(driver.database).quotes).toEqual([]);
});

test.each([0, 1, 2, 3])(
  'a character split between two pieces is read whole (offset %i)',
  async offset => {
    const text = 'x'.repeat(offset) + 'é東😀'.repeat(30_000);
    offerFile(text);
    const pieces = [];
    const file = await pickUserFile(Infinity);
    expect(await file.read(async piece => pieces.push(piece))).toBe(true);
    expect(pieces.length).toBeGreaterThan(3);
    expect(pieces.join('') === text).toBe(true);
  },
);

describe('what a delete leaves in the file is erased', () => {
  const wait = milliseconds =>
    act(() => jest.advanceTimersByTimeAsync(milliseconds));

  async function deleteOneOf(quotes) {
    const { database } = await openWith(quotes);
    await deleteQuote(userRows(database).quotes[0].id);
    return () =>
      !database.prepare('SELECT hasRemnants FROM meta').pluck().get();
  }

  test('at the first pause, in a small database', async () => {
    const isErased = await deleteOneOf(3);
    expect(isErased()).toBe(false);
    await wait(1000);
    expect(isErased()).toBe(true);
  });

  test('after a lull, in a large one', async () => {
    const isErased = await deleteOneOf(400);
    await wait(20_000);
    expect(isErased()).toBe(false);
    await wait(120_000);
    expect(isErased()).toBe(true);
  });

  test('on leaving the app', async () => {
    const isErased = await deleteOneOf(400);
    for (const [, listener] of AppState.addEventListener.mock.calls) {
      listener('background');
    }
    await settle();
    expect(isErased()).toBe(true);
  });
});
