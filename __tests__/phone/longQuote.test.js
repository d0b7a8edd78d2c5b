import { fireEvent, screen } from '@testing-library/react-native';
import { saveQuote } from '../../src/api/quotes';
import Labelled from '../../src/components/ui/Labelled';
import { launch, openTab, settle, tap } from '../support/phoneApp';
import {
  aLine,
  aQuoteInput,
  MONDAY,
  openEmptyWorkspace,
} from '../support/records';

jest.mock('../../src/components/ui/Labelled', () =>
  jest.fn(jest.requireActual('../../src/components/ui/Labelled').default),
);

const LINES = 24;

test('a keystroke in a long quote renders that field and the total, and no other field', async () => {
  const driver = await openEmptyWorkspace();
  await saveQuote(
    'long',
    aQuoteInput({ lines: Array(LINES).fill(aLine({ unitPriceCents: 100 })) }),
    MONDAY,
  );
  await launch(driver);
  await openTab('Quotes');
  await tap(/Acme/);
  await tap('Edit');
  await settle();
  const prices = screen.getAllByLabelText('Unit price');
  expect(prices).toHaveLength(LINES);

  for (const [typed, total] of [
    ['5', '$28.00'],
    ['51', '$74.00'],
  ]) {
    Labelled.mockClear();
    fireEvent.changeText(prices[17], typed);
    await settle();
    expect(screen.getByLabelText('Total')).toHaveTextContent(`Total${total}`);
    expect(Labelled.mock.calls.map(([{ label }]) => label)).toEqual([
      'Unit price',
    ]);
  }
});
