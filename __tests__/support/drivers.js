import { wasmDriver } from '../../src/api/database/wasmDriver.web';
import { memoryDriver } from './memoryDriver';
import { nativeSqlite } from './nativeSqlite';

/** The app's phone driver and the library's own JavaScript, freshly loaded. */
export function phoneDriver(file = ':memory:') {
  nativeSqlite.file = file;
  let openDriver;
  jest.isolateModules(() => {
    jest.doMock('react-native-nitro-modules', () => ({
      NitroModules: { createHybridObject: () => nativeSqlite },
    }));
    ({ openDriver } = require('../../src/api/database/openDriver'));
  });
  return openDriver();
}

let sqliteLoaded;

async function browserDriver() {
  // Node's own loader, because Jest's cannot load this module.
  const load = process.getBuiltinModule('module').createRequire(__filename);
  sqliteLoaded ??= load('@sqlite.org/sqlite-wasm').default();
  const { oo1, config } = await sqliteLoaded;
  config.warn = () => {};
  return wasmDriver(new oo1.DB(':memory:'));
}

/** For `describe.each`: a name, and a function that opens an empty database. */
export const DRIVERS = [
  ['phone', () => phoneDriver()],
  ['browser', browserDriver],
  ['test', async () => memoryDriver()],
];
