import { PAGE_SIZE } from '../../src/api/database/statements';
import {
  countWaitingInquiries,
  deleteInquiry,
  getInquiry,
  listInquiries,
  saveInquiry,
  setFollowedUp,
} from '../../src/api/inquiries';
import { isWrite } from '../support/memoryDriver';
import {
  anInquiryInput,
  MONDAY,
  on,
  openEmptyWorkspace,
} from '../support/records';

let driver;
beforeEach(async () => {
  driver = await openEmptyWorkspace();
});

const save = (id, changes, moment = MONDAY) =>
  saveInquiry(id, anInquiryInput(changes), moment);
const listed = async (search = '', page = 0) =>
  (await listInquiries(search, page)).map(({ id }) => id);

test('a new inquiry is waiting, and reads back as it was saved', async () => {
  await save('a');
  expect(await getInquiry('a')).toEqual({
    ...anInquiryInput(),
    id: 'a',
    isFollowedUp: false,
    createdAt: MONDAY.now,
  });
});

test('a double tap stores one inquiry', async () => {
  await Promise.all([save('a'), save('a')]);
  expect(await listed()).toEqual(['a']);
});

test('waiting ones come first, newest first, and the mark can be undone', async () => {
  await save('old', {}, on('2027-03-01'));
  await save('middle', {}, on('2027-03-02'));
  await save('new', {}, on('2027-03-03'));
  await setFollowedUp('new', true);
  expect(await listed()).toEqual(['middle', 'old', 'new']);
  expect(await countWaitingInquiries()).toBe(2);
  await setFollowedUp('new', false);
  expect(await listed()).toEqual(['new', 'middle', 'old']);
});

test('search covers every field, without case or accents', async () => {
  await save('a', { company: 'Łódź Foods', message: 'Grow 100% by May' });
  await save('b', { name: 'Bo', email: 'bo@example.org', phone: null });
  expect(await listed('LODZ ann')).toEqual(['a']);
  expect(await listed('%')).toEqual(['a']);
  expect(await listed('555-0142')).toEqual(['a']);
  expect(await listed('example.org coaching')).toEqual(['b']);
  expect(await listed('null')).toEqual([]);
});

test('pages neither skip nor repeat', async () => {
  const ids = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `${index}`);
  await Promise.all(ids.map(id => save(id)));
  const pages = [...(await listed('', 0)), ...(await listed('', 1))];
  expect(pages.sort()).toEqual(ids.sort());
});

test('a failed write rejects and stores nothing', async () => {
  driver.failWhen = isWrite;
  await expect(save('a')).rejects.toThrow('The disk failed');
  expect(await listed()).toEqual([]);
});

test('deleting removes only that inquiry', async () => {
  await save('a');
  await save('b');
  await deleteInquiry('a');
  expect(await getInquiry('a')).toBeNull();
  expect(await listed()).toEqual(['b']);
});
