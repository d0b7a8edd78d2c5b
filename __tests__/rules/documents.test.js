import { COMPANY } from '../../src/constants/company';
import { fileNameFrom } from '../../src/rules/documents/fileNames';
import { plainTextOf } from '../../src/rules/documents/plainText';
import { unprintableWarning } from '../../src/rules/documents/printable';
import { aQuoteDocument } from '../support/documents';
import { aLine } from '../support/records';

const textOf = (...args) => plainTextOf(aQuoteDocument(...args));

test('a quote as text', () => {
  const programTerms = {
    durationWeeks: 8,
    sessions: 1,
    outcomes: ['Clear delegation'],
  };
  const lines = [
    aLine({
      description: 'Manager Basics\nOn site',
      programTerms,
      quantity: 2,
    }),
    aLine({ unitPriceCents: 3490 }),
  ];
  expect(textOf({ lines, discountPct: 15 }, { preparedBy: '  Robin \n' })).toBe(
    `Quote Q-2027-0003

Issued: 1 Mar 2027
Valid until: 31 Mar 2027

Prepared for:
Acme
Ann Lee
ann@example.com

Prepared by:
Robin

1. Manager Basics
   On site
   8 weeks · 1 session
   • Clear delegation
   2 × $2,000.00 = $4,000.00

2. Workshop
   1 × $34.90 = $34.90

Subtotal: $4,034.90
Discount (15%): −$605.23
Total (USD): $3,429.67

${COMPANY.name}
${COMPANY.office.addressText}
${COMPANY.contact.phone} · ${COMPANY.contact.email}`,
  );
});

test.each([
  [0, 'Subtotal: $13,500.00\nTotal (USD): $13,500.00'],
  [7.25, 'Discount (7.25%): −$978.75\nTotal (USD): $12,521.25'],
  [11.1111, 'Discount: −$1,500.00\nTotal (USD): $12,000.00'],
  [100, 'Discount (100%): −$13,500.00\nTotal (USD): $0.00'],
])('a discount of %d%%', (discountPct, sums) => {
  const lines = [aLine({ unitPriceCents: 1350000 })];
  expect(textOf({ lines, discountPct })).toContain(sums);
});

test("figures use the device's marks", () => {
  const marks = { decimal: ',', grouping: '.' };
  expect(textOf({ currency: 'EUR', discountPct: 7.5 }, { marks })).toContain(
    'Discount (7,5%): −€150,00\nTotal (EUR): €1.850,00',
  );
});

test('notes leave only when included', () => {
  const notes = 'Will go to 15%';
  expect(JSON.stringify(aQuoteDocument({ notes }))).not.toContain(notes);
  expect(textOf({ notes }, { includeNotes: true })).toContain(
    `Notes:\n${notes}`,
  );
  expect(textOf({ notes: '' }, { includeNotes: true })).not.toContain('Notes');
});

test.each([
  ['Birch & Vale', 'Q-1-Birch-Vale'],
  ['Birch & Vale <EU>', 'Q-1-Birch-Vale-EU'],
  ['O’Neil, Łódź', 'Q-1-ONeil-Łódź'],
  ['../a\\b:c*?"|%20#.pdf', 'Q-1-a-b-c-20-pdf'],
  ['🎉', 'Q-1'],
  [`${'x'.repeat(55)} y`, `Q-1-${'x'.repeat(55)}`],
])('the file name for %s', (company, name) => {
  expect(fileNameFrom(`Q-1 ${company}`)).toBe(name);
});

test('a warning shows the words around a few unprintable characters, and counts the rest', () => {
  const warning = (...lines) =>
    unprintableWarning({
      ...aQuoteDocument(),
      blocks: [{ kind: 'paragraph', text: lines.join('\n') }],
    });
  expect(
    warning(
      'We look forward to working with all of you 🎉 in the spring, and to the summer 🌞',
    ),
  ).toContain(
    'show “🎉 🌞” in “…to working with all of you 🎉 in the spring, and to the su…”.',
  );
  expect(warning('🎉'.repeat(13))).toContain(`“${'🎉'.repeat(12)}…” in`);
  expect(warning(...'一二三四五六')).toContain(
    '“一”, “二”, “三”, “四”, and 2 more.',
  );
  expect(unprintableWarning(aQuoteDocument())).toBeUndefined();
});
