import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(__dirname, '../..');
const SYSTEM_FOLDER = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
}[process.platform];

export const hermesProgram = (folder, name) =>
  path.join(root, 'node_modules', folder, SYSTEM_FOLDER, name);

const hermes = hermesProgram('hermes-engine-cli', 'hermes');

// The app's Hermes has this, and the older one that runs here does not.
const ARRAY_AT = `Object.defineProperty(Array.prototype, 'at', {
  value(index) { return this[index < 0 ? this.length + index : index]; },
});`;
const PRINT = "globalThis.print = text => process.stdout.write(text + '\\n');";

function run(command, args, env) {
  return execFileSync(command, args, {
    cwd: root,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function withScratchFile(work) {
  const folder = mkdtempSync(path.join(tmpdir(), 'hermes-'));
  try {
    return work(path.join(folder, 'bundle.js'));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

/**
 * Bundles `entry`, a path from the project's root, as a phone build would.
 *
 * The entry reads the global `input` (any JSON value) and reports with the
 * global `print(text)`. `onHermes` and `onNode` take `{ input, timeZone }` and
 * return what it printed once its promises and timers are done. They throw if it
 * throws, but Hermes ignores a rejected promise, so an entry must print those.
 *
 * This Hermes is older than the app's: it lacks `Intl`, `TextEncoder`, `atob`
 * and `btoa`, and needs classes compiled away, which the default profile does.
 */
export function bundleForEngines(entry) {
  const code = withScratchFile(file => {
    run(process.execPath, [
      'node_modules/react-native/cli.js',
      'bundle',
      '--config=__tests__/support/metroWithTests.js',
      `--entry-file=${entry}`,
      `--bundle-output=${file}`,
      '--platform=android',
      '--dev=false',
      '--minify=false',
      '--unstable-transform-profile=default',
      '--max-workers=1',
    ]);
    return readFileSync(file, 'utf8');
  });

  const runOn =
    (engine, flags, prelude) =>
    ({ input = null, timeZone = 'UTC' } = {}) =>
      withScratchFile(file => {
        const json = JSON.stringify(JSON.stringify(input));
        writeFileSync(
          file,
          `${prelude}globalThis.input = JSON.parse(${json});\n${code}`,
        );
        // Hermes takes the encoding of `print` from the locale.
        const env = { TZ: timeZone, LC_ALL: 'C.UTF-8' };
        return run(engine, [...flags, file], env).trimEnd();
      });

  return {
    onHermes: runOn(hermes, ['-w', '-O'], ARRAY_AT),
    onNode: runOn(process.execPath, [], PRINT),
  };
}
