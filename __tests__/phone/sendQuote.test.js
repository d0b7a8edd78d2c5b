import {
  readFile,
  readFileAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Share from 'react-native-share';
import { saveQuote } from '../../src/api/quotes';
import { readFont } from '../../src/device/fontFiles';
import { fontFiles, readPdf } from '../support/pdfs';
import { fill, launch, openTab, settle, tap } from '../support/phoneApp';
import { aLine, aQuoteInput, MONDAY } from '../support/records';

const fontsUnder = folder => async (path, encoding) =>
  readFileSync(path.replace(folder, 'src/assets/fonts/'), encoding);

beforeEach(() => {
  readFile.mockImplementation(fontsUnder(/^\/bundle\//));
  readFileAssets.mockImplementation(fontsUnder(/^fonts\//));
});

async function openSendSheet(changes) {
  await launch();
  await saveQuote(
    'quote',
    aQuoteInput({ clientCompany: 'Łódź & Co', ...changes }),
    MONDAY,
  );
  await openTab('Quotes');
  await tap(/Q-2027-0003/);
  await tap('Send');
}

test.each([
  ['ios', readFile, '/bundle/Lato-Regular.ttf'],
  ['android', readFileAssets, 'fonts/Lato-Regular.ttf'],
])('on %s the fonts come from the app itself', async (system, read, path) => {
  const platform = jest.replaceProperty(Platform, 'OS', system);
  const font = await readFont('content');
  platform.restore();
  expect(read).toHaveBeenCalledWith(path, 'base64');
  expect(Buffer.compare(font, fontFiles().content)).toBe(0);
});

// Only one test here can make a PDF: fontkit keeps the fake clock that it first saw.
test('a double tap shares one PDF from the cache folder', async () => {
  await openSendSheet();
  const button = screen.getByRole('button', { name: 'Share PDF' });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();

  expect(Share.open).toHaveBeenCalledTimes(1);
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: encodeURI('file:///caches/exports/Q-2027-0003-Łódź-Co.pdf'),
      type: 'application/pdf',
    }),
  );
  const [, content, encoding] = writeFile.mock.lastCall;
  expect(readPdf(Buffer.from(content, encoding)).text).toContain(
    'Total (USD) $2,000.00',
  );
  expect(
    screen.getByRole('button', { name: 'Mark as sent' }),
  ).toBeOnTheScreen();
});

test('what a PDF cannot show goes to the share sheet as text', async () => {
  await openSendSheet({ clientName: '山田' });
  expect(screen.getByText(/A PDF cannot show “山田”/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  await tap('Share as text');
  expect(Share.open.mock.lastCall[0].message).toContain('山田');
});

test('a long quote previews its first lines and its total, and leaves whole', async () => {
  await openSendSheet({
    lines: Array.from({ length: 200 }, (_, index) =>
      aLine({ description: `Day ${index + 1}` }),
    ),
  });
  await tap('Show more (192 lines left)');
  expect(screen.getByLabelText('Preview')).toHaveTextContent(
    /Day 32.*168 lines left.*Total \(USD\)\$400,000\.00/,
  );
  await tap('Copy text');
  expect(Clipboard.setString.mock.lastCall[0]).toContain('200. Day 200');
});

test('the actions make way for the keyboard', async () => {
  await openSendSheet();
  const keyboardShut = useKeyboardState.getMockImplementation();
  useKeyboardState.mockImplementation(select => select({ isVisible: true }));
  await fill({ 'Prepared by': 'Robin' });
  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();

  useKeyboardState.mockImplementation(keyboardShut);
  await fill({ 'Prepared by': 'Robin Sample' });
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});
