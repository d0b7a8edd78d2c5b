import { screen } from '@testing-library/react-native';
import { saveQuote } from '../../src/api/quotes';
import { isWrite, memoryDriver } from '../support/memoryDriver';
import { field, fill, launch, openTab, tap } from '../support/phoneApp';
import { aQuoteInput, on, openEmptyWorkspace } from '../support/records';
import { allRows } from '../support/storedData';

const reading =
  pattern =>
  ({ sql }) =>
    sql.startsWith('SELECT') && pattern.test(sql);

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

const statuses = ({ database }) =>
  allRows(database).quotes.map(({ status }) => status);

describe('a failed read', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('on a tab’s first screen leaves the other tabs, and can be tried again', async () => {
    const driver = await launch();
    driver.failWhen = reading(/FROM programs WHERE/);
    await openTab('Programs');
    await tap('Try again');
    expectText('This screen could not be shown');
    await openTab('Quotes');
    expectText(/Harbourline/);

    driver.failWhen = undefined;
    await openTab('Programs');
    await tap('Try again');
    expectText(/First-Time Manager/);
  });

  test.each([
    ['Try again', () => tap('Try again')],
    ['Back', () => tap('Back').then(() => tap(/First-Time Manager/))],
  ])('on a pushed screen is left behind by %s', async (_, recover) => {
    const driver = await launch();
    await openTab('Programs');
    driver.failWhen = reading(/FROM programs WHERE id/);
    await tap(/First-Time Manager/);
    expectText('This screen could not be shown');

    driver.failWhen = undefined;
    await recover();
    expectText('Start quote');
  });

  test('in a sheet leaves the form under it as it was typed', async () => {
    const driver = await launch();
    await openTab('Quotes');
    await tap('New quote');
    await fill({ Company: 'Acme' });
    driver.failWhen = reading(/FROM programs WHERE/);
    await tap('Add program');
    expectText('Something went wrong');

    driver.failWhen = undefined;
    await tap('Close');
    expect(field('Company')).toHaveDisplayValue('Acme');
    await tap('Add program');
    await tap(/First-Time Manager/);
    expect(screen.getAllByLabelText('Description')).toHaveLength(1);
    expect(field('Description')).toHaveDisplayValue(/First-Time Manager/);
  });

  test('in a sheet does not hand its quote the next sheet’s answer', async () => {
    const driver = await openEmptyWorkspace();
    for (const clientCompany of ['Acme', 'Bolt']) {
      const input = aQuoteInput({ clientCompany });
      await saveQuote(clientCompany, input, on('2027-03-01'));
    }
    await launch(driver);
    await openTab('Quotes');
    await tap(/Acme/);
    driver.failWhen = reading(/FROM remembered/);
    await tap('Send');
    driver.failWhen = undefined;
    await tap('Close');

    await openTab('Quotes');
    await tap(/Bolt/);
    await tap('Send');
    await tap('Copy text');
    await tap('Mark as sent');
    expect(statuses(driver)).toEqual(['draft', 'sent']);
  });
});

describe('at launch', () => {
  test('a database from a newer version says so, and is left alone', async () => {
    const driver = await openEmptyWorkspace();
    driver.database.exec('UPDATE meta SET schemaVersion = 99');
    const before = allRows(driver.database);
    await launch(driver);
    await tap('Try again');
    expectText('Your data is from a newer version');
    expect(allRows(driver.database)).toEqual(before);
  });

  test('a database that cannot be read says so, and opens once it can', async () => {
    const driver = memoryDriver();
    driver.failWhen = () => true;
    await launch(driver);
    expectText('Your data could not be opened');

    driver.failWhen = undefined;
    await tap('Try again');
    await openTab('Quotes');
    expectText(/Harbourline/);
  });

  test('failed seeding is reported, and the next launch seeds', async () => {
    const driver = await openEmptyWorkspace();
    driver.failWhen = isWrite;
    await launch(driver);
    expectText('Could not save');
    await openTab('Programs');
    expectText('No programs yet');

    screen.unmount();
    driver.failWhen = undefined;
    await launch(driver);
    expect(statuses(driver)).toHaveLength(2);
  });

  test('a failed expiry pass is reported, and the quotes still open', async () => {
    const driver = await openEmptyWorkspace();
    const lapsed = aQuoteInput({ validUntil: '2027-02-28' });
    await saveQuote('lapsed', lapsed, on('2027-02-01'));
    driver.failWhen = ({ sql }) => sql.startsWith('UPDATE quotes');
    await launch(driver);
    expectText('Could not save');
    expect(statuses(driver)).toEqual(['draft']);
    await openTab('Quotes');
    expectText(/Acme/);
  });
});
