import { readDir, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  clearTemporaryExports,
  writeTemporaryExport,
} from '../../src/device/files';

const PICKED = '0F8FAD5B-D9CB-469F-A165-70867728950E';
const FOLDERS = {
  '/caches': ['exports', PICKED, 'fonts'],
  '/tmp': ['com.example.app-Inbox', 'other'],
};

beforeEach(() => {
  jest.clearAllMocks();
  readDir.mockImplementation(async folder =>
    FOLDERS[folder].map(name => ({ name, path: `${folder}/${name}` })),
  );
});

test('bytes are written unchanged', async () => {
  const content = Uint8Array.from({ length: 256 }, (_, byte) => byte);
  await writeTemporaryExport({ name: 'a.pdf', content });
  const [, text, encoding] = writeFile.mock.lastCall;
  expect([...Buffer.from(text, encoding)]).toEqual([...content]);
});

test("exports and the picker's copies go, even if one of them cannot, and nothing else", async () => {
  unlink.mockRejectedValueOnce(new Error('Busy'));
  await clearTemporaryExports();
  expect(unlink.mock.calls.flat()).toEqual([
    '/caches/exports',
    `/caches/${PICKED}`,
    '/tmp/com.example.app-Inbox',
  ]);
});

test('an unreadable cache does not fail the delete that asked', async () => {
  readDir.mockRejectedValue(new Error('No such folder'));
  await expect(clearTemporaryExports()).resolves.toBeUndefined();
});
