import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import lockfile from '../../package-lock.json';
import {
  autolinkedLibraries,
  read,
  root,
  run,
  scratchFolder,
} from '../support/nativeProjects';

// Read from the lockfile, so that a native library that only arrives as another
// one's dependency, which autolinking misses, is counted too.
const nativeFolders = Object.entries(lockfile.packages)
  .filter(([folder, { dev }]) => folder && !dev)
  .map(([folder]) => path.join(root, folder))
  .filter(folder => existsSync(folder) && !folder.endsWith('react-native'))
  .filter(folder => readdirSync(folder).some(f => f.endsWith('.podspec')));

test('autolinking finds every native library, for both systems', async () => {
  const linked = Object.values(await autolinkedLibraries())
    .filter(({ platforms }) => platforms.android && platforms.ios)
    .map(library => library.root);

  expect(linked).toContain(
    path.join(root, 'node_modules/react-native-nitro-sqlite'),
  );
  expect(linked.sort()).toEqual([...nativeFolders].sort());
});

describe('codegen', () => {
  const output = scratchFolder();
  const android = `${output}/android/app/build/generated/source/codegen/jni`;
  const ios = `${output}/build/generated/ios/ReactCodegen`;

  beforeAll(() =>
    run(
      process.execPath,
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        '--targetPlatform=all',
        `--outputPath=${output}`,
        '--forceOutputPath',
      ],
      { TMPDIR: output },
    ),
  );

  const specs = nativeFolders
    .map(folder => JSON.parse(read(`${folder}/package.json`)).codegenConfig)
    .filter(Boolean)
    .map(({ name }) => name);

  test.each(specs)('writes %s for both systems', name => {
    expect(read(`${android}/${name}.h`)).toContain('namespace facebook');
    expect(read(`${ios}/${name}/${name}.h`)).toContain('@protocol');
  });

  test('keeps the date picker’s view and drops its failing module provider', () => {
    expect(read(`${ios}/RCTThirdPartyComponentsProvider.mm`)).toContain(
      'RNDatePicker',
    );
    expect(read(`${ios}/RCTModuleProviders.mm`)).not.toContain('RNDatePicker');
  });
});
