import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { KeyboardController } from 'react-native-keyboard-controller';
import { isWrite } from '../support/memoryDriver';
import {
  field,
  fill,
  launch,
  openTab,
  settle,
  tap,
  turnWheelTo,
} from '../support/phoneApp';

async function startQuote() {
  const driver = await launch();
  await openTab('Programs');
  await tap(/First-Time Manager/);
  await tap('Start quote');
  await fill({ Company: 'Acme', Quantity: '2', 'Discount %': '10' });
  return driver;
}

test('a program is priced, saved and approved', async () => {
  await startQuote();
  await tap('Save');
  expect(screen.getByText('Quote saved')).toBeOnTheScreen();
  expect(trigger).toHaveBeenLastCalledWith('notificationSuccess');
  for (const status of ['Sent', 'Approved']) {
    await tap('Change status');
    await tap(status);
  }
  await openTab('Quotes');
  await tap('Approved 1', 'radio');
  expect(screen.getByRole('button', { name: /Acme/ })).toHaveTextContent(
    /\$3,600\.00.*Q-2027-0003.*Approved/,
  );
});

test('a failed save says so, keeps the form, and can be tried again', async () => {
  const driver = await startQuote();
  driver.failWhen = isWrite;
  await tap('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Could not save'),
  );
  expect(field('Company')).toHaveDisplayValue('Acme');
  expect(field('Quantity')).toHaveDisplayValue('2');

  driver.failWhen = undefined;
  await tap('Save');
  expect(
    screen.getByRole('heading', { name: 'Q-2027-0003' }),
  ).toBeOnTheScreen();
});

test('the date wheel is mounted only while its sheet is open, and gives a local day', async () => {
  await startQuote();
  expect(screen.UNSAFE_queryByType('DatePicker')).toBeNull();
  await tap('Valid until, 31 Mar 2027');
  turnWheelTo(new Date(2027, 3, 15, 23, 59));
  await tap('Done');
  expect(
    screen.getByRole('button', { name: 'Valid until, 15 Apr 2027' }),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType('DatePicker')).toBeNull();
});

test('the return key moves to the next field', async () => {
  await startQuote();
  fireEvent(field('Company'), 'submitEditing');
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test("Android's back button closes a sheet and leaves the screen", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startQuote();
  await tap('Fit to total');
  expect(listen.mock.lastCall[1]()).toBe(true);
  await settle();
  expect(screen.queryByLabelText('Budget')).toBeNull();
  expect(field('Company')).toHaveDisplayValue('Acme');
});

test('quotes expire on return to the foreground', async () => {
  await launch();
  await openTab('Quotes');
  jest.setSystemTime(new Date(2027, 2, 16, 8));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener('active'),
    ),
  );
  await settle();
  expect(screen.getByRole('button', { name: /Birch/ })).toHaveTextContent(
    /Expired/,
  );
  expect(screen.getByRole('button', { name: /Harbourline/ })).toHaveTextContent(
    /Draft/,
  );
});

test('the second half of a double tap on Change status picks no status', async () => {
  await launch();
  await openTab('Quotes');
  await tap(/Birch/);
  fireEvent.press(screen.getByRole('button', { name: 'Change status' }));
  await act(() => jest.advanceTimersByTimeAsync(150));
  fireEvent.press(screen.getByRole('button', { name: 'Declined' }));
  await settle();
  expect(screen.queryByText('Marked as declined')).toBeNull();

  await tap('Declined');
  expect(screen.getByText('Marked as declined')).toBeOnTheScreen();
});
