import { array, number, object, string } from 'yup';
import company from '../../src/assets/company.json';
import samplePrograms from '../../src/assets/samplePrograms.json';
import { seedOnce } from '../../src/api/samples';
import { isEmail } from '../../src/rules/emailAddresses';
import { readPhone } from '../../src/rules/handoffs/phoneLinks';
import { MONDAY, openEmptyWorkspace } from '../support/records';

const text = () => string().trim().required();
const shape = fields => object(fields).noUnknown().required();
const listOf = fields => array(shape(fields)).required();

const companyShape = shape({
  name: text(),
  timeline: listOf({ year: number().integer().required(), text: text() }),
  leaders: listOf({ name: text(), role: text(), bio: text() }),
  methodology: listOf({ step: text(), text: text() }),
  office: shape({ addressText: text() }),
  contact: shape({ phone: text(), email: text() }),
});

test('company.json has every field, and no misspelt one', () => {
  expect(() =>
    companyShape.validateSync(company, { strict: true }),
  ).not.toThrow();
});

test("the firm's number can be dialled and its address mailed", () => {
  expect(readPhone(company.contact.phone)).not.toBeNull();
  expect(isEmail(company.contact.email)).toBe(true);
});

test('a first launch stores every sample program, and a line on every sample quote', async () => {
  const { database } = await openEmptyWorkspace();
  await seedOnce(MONDAY);
  const column = sql => database.prepare(sql).pluck().all();
  expect(column('SELECT title FROM programs').sort()).toEqual(
    samplePrograms.map(({ title }) => title).sort(),
  );
  expect(
    column(
      'SELECT number FROM quotes WHERE id NOT IN (SELECT quoteId FROM quoteLines)',
    ),
  ).toEqual([]);
});
