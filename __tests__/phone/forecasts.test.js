import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { saveForecast } from '../../src/api/forecasts';
import { isWrite } from '../support/memoryDriver';
import {
  field,
  fill,
  launch,
  openTab,
  tap,
  turnWheelTo,
} from '../support/phoneApp';
import { aGoalInput, on } from '../support/records';

const VERDICT = 'Lands 12 Apr 2027, 14 days early';

async function calculate() {
  const driver = await launch();
  await tap('New forecast');
  await fill({
    'Goal title': 'Launch the academy',
    'Total milestones': '10',
    'Completed milestones': '4',
    'Remaining work units': '60',
    'Average weekly velocity': '10',
    'Efficiency adjustment %': '20',
    'Risk buffer days': '7',
  });
  await tap(/^Target date/);
  turnWheelTo(new Date(2027, 3, 26, 23, 59));
  await tap('Done');
  await tap('Calculate');
  return driver;
}

async function openLastWeeksGoal(changes) {
  const driver = await launch();
  await saveForecast('a', aGoalInput(changes), on('2027-02-22'));
  await openTab('Forecast');
  await tap(/^Launch the academy/);
  return driver;
}

test('a result is announced, and a failed save keeps it for another try', async () => {
  const driver = await calculate();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    VERDICT,
  );

  driver.failWhen = isWrite;
  await tap('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(field('Remaining work units')).toHaveDisplayValue('60');
  expect(screen.getByText(VERDICT)).toBeOnTheScreen();

  driver.failWhen = undefined;
  await tap('Save');
  expect(screen.getByText('Worked out on 1 Mar 2027')).toBeOnTheScreen();
});

test('calculating a blank form names its topmost problem', async () => {
  await launch();
  await tap('New forecast');
  await tap('Calculate');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Check the form. Total milestones is required.',
  );
});

test('efficiency turns negative on a keypad that has no minus key', async () => {
  await calculate();
  expect(field('Efficiency adjustment %')).toHaveProp('inputMode', 'decimal');
  await tap(/Switch sign/);
  expect(field('Efficiency adjustment %')).toHaveDisplayValue('−20');
  await tap('Calculate');
  expect(
    screen.getByLabelText('Adjusted velocity: 8 units a week'),
  ).toBeOnTheScreen();
});

test('a failed check-in keeps the form, and can be tried again', async () => {
  const driver = await openLastWeeksGoal();
  await tap('Check in');
  await fill({ 'Remaining work units': '58', 'Completed milestones': '5' });
  driver.failWhen = isWrite;
  await tap('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(field('Remaining work units')).toHaveDisplayValue('58');

  driver.failWhen = undefined;
  await tap('Save');
  expect(
    screen.getByText(/^Since 22 Feb 2027: Slipped 6 days/),
  ).toBeOnTheScreen();
});

test('a failed delete leaves the goal on screen', async () => {
  const driver = await openLastWeeksGoal();
  driver.failWhen = isWrite;
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeOnTheScreen();
});

test('a check-in gives no verdict until a figure changes', async () => {
  await openLastWeeksGoal();
  await tap('Check in');
  expect(
    screen.getByText('Update the figures to see where it lands.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/^Slipped/)).toBeNull();
  await fill({ 'Remaining work units': '58' });
  expect(screen.getByText('Slipped 6 days')).toBeOnTheScreen();
});

describe('a suggested cut', () => {
  const CUT = /^Cut 13.41 units/;
  const PACE = '10 a week since 22 Feb 2027';

  beforeEach(async () => {
    await openLastWeeksGoal({ targetDate: '2027-03-29' });
    await tap('Check in');
    await fill({ 'Remaining work units': '50' });
  });

  test.each([
    ['in the check-in', [CUT, 'Save']],
    ['on the saved forecast', ['Save', CUT, 'Save']],
  ])('applied %s is logged, and is not pace', async (_, taps) => {
    for (const name of taps) {
      await tap(name);
    }
    expect(
      screen.getByText(`${PACE}, not counting 13.41 units cut`),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(/^Gained.*Scope cut by 13.41 units$/),
    ).toBeOnTheScreen();
  });

  test('is taken back by typing the figure again', async () => {
    await tap(CUT);
    await fill({ 'Remaining work units': '50' });
    await tap('Save');
    expect(screen.getByText(PACE)).toBeOnTheScreen();
  });
});

test('a goal past its target closes without a new one, but only with no work left', async () => {
  await openLastWeeksGoal({ targetDate: '2027-02-26' });
  await tap('Check in');
  await fill({ 'Remaining work units': '0' });
  await fill({ 'Remaining work units': '0.5' });
  await tap('Save');
  expect(screen.getAllByText('Target date is required.')).not.toEqual([]);

  await fill({ 'Remaining work units': '0' });
  expect(screen.getByText('No work is left')).toBeOnTheScreen();
  await tap('Save');
  expect(
    screen.getByText(/^Since.*Target moved from 26 Feb 2027 to 1 Mar 2027$/),
  ).toBeOnTheScreen();
});
