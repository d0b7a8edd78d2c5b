import { readDir } from '@dr.pogodin/react-native-fs';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { isWrite } from '../support/memoryDriver';
import { field, tap } from '../support/phoneApp';
import { saveInquiry, typeInquiry } from '../support/phoneInquiries';

const storedNames = ({ database }) =>
  database.prepare('SELECT name FROM inquiries').pluck().all();

test('a failed save says so and keeps the values, and saving opens no other app', async () => {
  const driver = await typeInquiry();
  driver.failWhen = isWrite;
  await tap('Save');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(field('Message')).toHaveDisplayValue('Six managers.\nFrom May?');

  driver.failWhen = undefined;
  await tap('Save');
  expect(
    screen.getByRole('heading', { name: 'R&D coaching' }),
  ).toBeOnTheScreen();
  expect(storedNames(driver)).toEqual(['Ann Lee']);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a failed mark or delete changes nothing on screen', async () => {
  const driver = await saveInquiry();
  driver.failWhen = isWrite;
  await tap('Followed up', 'checkbox');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  await tap('Delete');
  await tap('Delete');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(storedNames(driver)).toEqual(['Ann Lee']);
});

test('a delete also sweeps exported files', async () => {
  const driver = await saveInquiry();
  readDir.mockClear();
  await tap('Delete');
  await tap('Delete');
  expect(storedNames(driver)).toEqual([]);
  expect(readDir).toHaveBeenCalledWith('/caches');
});

test('with no phone there is nothing to call', async () => {
  await saveInquiry({ Phone: '' });
  expect(screen.getByRole('button', { name: 'Reply' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});
