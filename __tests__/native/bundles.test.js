import { readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { hermesProgram } from '../support/hermes';
import {
  reactNativeCli,
  read,
  run,
  scratchFolder,
} from '../support/nativeProjects';

const SYSTEMS = ['android', 'ios'];
const BUILD_TIMEOUT = 15 * 60_000;
const BYTECODE_MAGIC = 'c61fbc03c103191f';

const BROWSER_ONLY =
  /^web\/|^(?!node_modules).*\.web\.|node_modules\/(@sqlite\.org|comlink|react-native-web|react-dom|sirv)\//;
const PDF_LIBRARIES = Object.keys(dependencies).filter(name =>
  /pdf|fontkit/.test(name),
);

const output = scratchFolder();
const fileFor = (system, extension) =>
  path.join(output, `${system}.${extension}`);

/** The two steps that Gradle and Xcode run for a release. */
async function build(system) {
  const [bundle, bytecode] = ['js', 'hbc'].map(ext => fileFor(system, ext));
  await reactNativeCli(
    [
      'bundle',
      '--config=__tests__/support/metroWithImports.js',
      '--entry-file=index.js',
      `--platform=${system}`,
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundle}`,
      `--assets-dest=${fileFor(system, 'assets')}`,
    ],
    { IMPORTS_FILE: fileFor(system, 'json') },
  );
  const hermesc = hermesProgram('hermes-compiler/hermesc', 'hermesc');
  await run(hermesc, ['-w', '-O', '-emit-binary', '-out', bytecode, bundle]);
}

beforeAll(() => Promise.all(SYSTEMS.map(build)), BUILD_TIMEOUT);

describe.each(SYSTEMS)('the %s release bundle', system => {
  let imports;
  let modules;
  beforeAll(() => {
    imports = new Map(JSON.parse(read(fileFor(system, 'json'))));
    modules = [...imports.keys()];
  });

  test('compiles to Hermes bytecode', () => {
    const bytecode = readFileSync(fileFor(system, 'hbc'));

    expect(bytecode.toString('hex', 0, 8)).toBe(BYTECODE_MAGIC);
  });

  test('holds the phone’s database driver and no browser code', () => {
    expect(modules).toContain('src/api/database/openDriver.ts');
    expect(modules.filter(name => BROWSER_ONLY.test(name))).toEqual([]);
  });

  test('holds no second copy of a font', () => {
    expect(modules.filter(name => name.endsWith('.ttf'))).toEqual([]);
  });

  test('reaches the PDF libraries only through import()', () => {
    const reached = new Set(['index.js']);
    for (const name of reached) {
      imports.get(name).forEach(next => reached.add(next));
    }

    expect(reached).toContain('App.tsx');
    expect(PDF_LIBRARIES).not.toEqual([]);
    expect(
      [...reached].filter(name =>
        PDF_LIBRARIES.some(library =>
          name.includes(`node_modules/${library}/`),
        ),
      ),
    ).toEqual([]);
  });
});
