import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../support/memoryDriver';
import { randomSource } from '../support/random';
import { openEmptyWorkspace } from '../support/records';
import { scratchFiles, userRows } from '../support/storedData';
import { actionAt, perform } from '../support/userActions';

const KILLS = 200;
const root = path.join(__dirname, '../..');
const scratch = scratchFiles();

/** As one file, so that starting it 200 times is quick. */
function buildWriter() {
  const outDir = 'node_modules/.cache/endlessWriter';
  const config = {
    configFile: false,
    publicDir: false,
    logLevel: 'error',
    ssr: { noExternal: true, external: ['better-sqlite3'] },
    build: { ssr: '__tests__/support/endlessWriter.js', outDir },
  };
  execFileSync(
    process.execPath,
    [
      '-e',
      `import('vite').then(vite => vite.build(${JSON.stringify(config)}))`,
    ],
    { cwd: root },
  );
  return path.join(root, outDir, 'endlessWriter.mjs');
}

/** Resolves with the last step that the writer said it had finished. */
async function killWhileWriting(command, delay) {
  const writer = spawn(process.execPath, command, {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let printed = '';
  writer.stdout.on('data', text => (printed += text));
  writer.stdout.once('data', () =>
    setTimeout(() => writer.kill('SIGKILL'), delay),
  );
  const [, signal] = await once(writer, 'close');
  expect(signal).toBe('SIGKILL');
  return Number(printed.trim().split('\n').pop());
}

/** A line's id is random, so differs between two runs. */
function comparable(database) {
  const rows = userRows(database);
  const lines = rows.quoteLines.map(line =>
    JSON.stringify({ ...line, id: '' }),
  );
  return JSON.stringify({ ...rows, quoteLines: lines.sort() }, null, 1);
}

test(`${KILLS} kills lose no finished write and leave none in part`, async () => {
  const writer = buildWriter();
  const file = scratch('workspace.sqlite');
  const random = randomSource(1);
  const { database: undisturbed } = await openEmptyWorkspace();
  let step = 0;
  let killsInTransaction = 0;

  for (let kill = 0; kill < KILLS; kill++) {
    const command = [writer, file, String(step)];
    const finished = await killWhileWriting(command, random.between(0, 40));
    killsInTransaction += Number(existsSync(`${file}-journal`));

    const survivor = openDatabase(file);
    expect(survivor.pragma('integrity_check', { simple: true })).toBe('ok');
    const found = comparable(survivor);
    survivor.close();

    while (step <= finished) {
      await perform(actionAt(step++));
    }
    // The step under way may have been committed, but only whole.
    if (found !== comparable(undisturbed)) {
      await perform(actionAt(step++));
    }
    expect(found).toBe(comparable(undisturbed));
  }
  expect(killsInTransaction).toBeGreaterThan(0);
}, 600_000);
