import {
  BLANK_INQUIRY,
  inquirySchema,
  inquiryInputOf,
} from '../../src/rules/inquiries';
import { anInquiryInput, MONDAY, US_MARKS } from '../support/records';

const problemsOf = typed =>
  inquirySchema
    .validate(typed, {
      abortEarly: false,
      context: { marks: US_MARKS, today: MONDAY.today },
    })
    .then(
      () => [],
      ({ errors }) => errors,
    );

test('every field but the phone is required, and spaces do not count', async () => {
  expect(await problemsOf({ ...BLANK_INQUIRY, message: ' \n ' })).toEqual([
    'Name is required.',
    'Company is required.',
    'E-mail is required.',
    'Topic is required.',
    'Message is required.',
  ]);
});

test.each([
  ['first.last+tag@sub.example.co.uk', 'first.last+tag@sub.example.co.uk'],
  ['  ANN@Example.COM ', 'ANN@Example.COM'],
  ['ann@example.com,', 'ann@example.com'],
  ['ann@example.com. ', 'ann@example.com'],
  ['Ann Lee <ann@example.com>;', 'ann@example.com'],
  ['Ann Lee <ann@example.com>', 'ann@example.com'],
])('the address "%s" is accepted', async (email, stored) => {
  expect(await problemsOf(anInquiryInput({ email }))).toEqual([]);
  expect(inquiryInputOf(anInquiryInput({ email })).email).toBe(stored);
});

test.each([
  [{ email: 'ann@example' }, 'E-mail must look like name@example.com.'],
  [
    { phone: '555-0142 or 555-0143' },
    'Phone must be one number, like +1 202 555 0142 ext. 12.',
  ],
  [{ topic: 'a'.repeat(201) }, 'Topic can hold at most 200 characters.'],
  [
    { message: 'a'.repeat(10001) },
    'Message can hold at most 10,000 characters.',
  ],
])('problem %# names its cause', async (changes, problem) => {
  expect(await problemsOf(anInquiryInput(changes))).toEqual([problem]);
});

test('stray spaces go, and an empty phone is stored as none', () => {
  expect(
    inquiryInputOf(
      anInquiryInput({ name: ' Ann  Lee ', phone: ' ', message: 'A\r\nB\n' }),
    ),
  ).toEqual(anInquiryInput({ phone: null, message: 'A\nB' }));
});
