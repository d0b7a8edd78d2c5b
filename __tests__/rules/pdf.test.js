import fc from 'fast-check';
import { COMPANY } from '../../src/constants/company';
import { paperFor } from '../../src/rules/documents/paper';
import { openFont, openFontsFor } from '../../src/rules/documents/pdf/fonts';
import { makePdf } from '../../src/rules/documents/pdf/makePdf';
import { layOutPages } from '../../src/rules/documents/pdf/pages';
import { typesetterFor } from '../../src/rules/documents/pdf/typesetter';
import { forPrint, unprintableIn } from '../../src/rules/documents/printable';
import { aBurnDown } from '../support/charts';
import { aQuoteDocument } from '../support/documents';
import { fontFiles, readFont, readPdf } from '../support/pdfs';
import { aLine } from '../support/records';

const files = fontFiles();
const A4 = paperFor('DE');
const HEAD = 'Description Qty Unit price Amount';
const TERMS = {
  durationWeeks: 8,
  sessions: 6,
  outcomes: ['Better one-to-ones', 'Clear delegation'],
};

const numbered = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index + 1));
const timesIn = (text, part) => text.split(part).length - 1;

function expectNothingCutOrOverprinted({ width, height, pieces }) {
  const outside = pieces.filter(
    ({ left, right, top, bottom }) =>
      left < 49 || right > width - 49 || top < 40 || bottom > height - 28,
  );
  const overprinted = pieces.filter((one, index) =>
    pieces
      .slice(0, index)
      .some(
        other =>
          one.left < other.right - 0.5 &&
          other.left < one.right - 0.5 &&
          one.top < other.bottom &&
          other.top < one.bottom,
      ),
  );
  expect({ outside, overprinted }).toEqual({ outside: [], overprinted: [] });
}

async function printed(document, paper = A4) {
  const pdf = readPdf(await makePdf(document, paper, readFont));
  pdf.pages.forEach(expectNothingCutOrOverprinted);
  return pdf;
}

test('one line: everything that a buyer needs, on one page', async () => {
  const { title, pages, text } = await printed(
    aQuoteDocument(
      {
        clientCompany: 'Birch & Vale <EU>',
        clientPhone: '+44 20 7946 0000',
        lines: [
          aLine({
            description: 'Manager Basics',
            programTerms: TERMS,
            quantity: 2,
          }),
        ],
        discountPct: 10,
        notes: 'Travel (if any) is billed \\ at cost.',
      },
      { includeNotes: true, preparedBy: 'Robin Sample' },
    ),
  );
  expect(title).toBe('Quote Q-2027-0003');
  expect(pages).toHaveLength(1);
  for (const part of [
    COMPANY.name,
    COMPANY.contact.phone,
    COMPANY.contact.email,
    'Issued\n1 Mar 2027',
    'Valid until\n31 Mar 2027',
    'Birch & Vale <EU>\nAnn Lee\nann@example.com\n+44 20 7946 0000',
    'Prepared by\nRobin Sample',
    'Manager Basics 2 $2,000.00 $4,000.00\n8 weeks · 6 sessions\n• Better one-to-ones\n• Clear delegation',
    'Subtotal $4,000.00\nDiscount (10%) −$400.00\nTotal (USD) $3,600.00',
    'Notes\nTravel (if any) is billed \\ at cost.',
    'Page 1 of 1',
  ]) {
    expect(text).toContain(part);
  }
});

test('200 lines: numbered pages, the head on each, the total once', async () => {
  const { pages, text } = await printed(
    aQuoteDocument({
      lines: numbered(200, n =>
        aLine({
          description: `Session ${n}`,
          unitPriceCents: n * 100,
          programTerms: n % 3 ? null : TERMS,
        }),
      ),
    }),
  );
  expect(text.match(/^Session .*/gm)).toEqual(
    numbered(200, n => `Session ${n} 1 $${n}.00 $${n}.00`),
  );
  pages.forEach((page, index) => {
    expect(timesIn(page.text, HEAD)).toBe(1);
    expect(page.text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(text.match(/^Total.*/gm)).toEqual(['Total (USD) $20,100.00']);
});

test('a 60-row description runs over the page, and is priced once', async () => {
  const rows = numbered(60, n => `Week ${n}: review`);
  const { pages, text } = await printed(
    aQuoteDocument({
      lines: [aLine({ description: rows.join('\n'), quantity: 3 })],
    }),
  );
  expect(text.match(/Week \d+: review/g)).toEqual(rows);
  expect(pages.map(page => timesIn(page.text, HEAD))).toEqual([1, 1]);
  expect(timesIn(text, '$2,000.00')).toBe(1);
});

test('unbroken words and the largest figures stay inside the margins', async () => {
  const { text } = await printed(
    aQuoteDocument(
      {
        clientCompany: 'W'.repeat(200),
        clientName: 'W'.repeat(200),
        currency: 'BHD',
        lines: [
          aLine({
            description: 'Ж'.repeat(3000),
            unitPriceCents: 10 ** 13 - 10 ** 6,
          }),
          aLine({ quantity: 10 ** 6, unitPriceCents: 1 }),
        ],
        notes: 'ω'.repeat(10_000),
      },
      { includeNotes: true, preparedBy: 'W'.repeat(200) },
    ),
  );
  expect([timesIn(text, 'Ж'), timesIn(text, 'ω')]).toEqual([3000, 10_000]);
  expect(text).toMatch(/Total \(BHD\) BHD\s10,000,000,000\.000/);
});

test('Latin, Greek and Cyrillic names read back as typed', async () => {
  const names = {
    clientCompany: 'Łódź Škoda İstanbul Nguyễn',
    clientName: 'Ελένη Παπαδοπούλου',
    notes: 'Офіс Ґанок, Ёлка — «office» staff',
  };
  const document = aQuoteDocument(names, { includeNotes: true });
  document.letterhead = { ...document.letterhead, name: 'Коучинг Партнёры' };
  const { text } = await printed(document);
  for (const name of [...Object.values(names), 'Коучинг Партнёры']) {
    expect(text).toContain(name);
  }
});

test.each([
  ['JPY', /Total \(JPY\) ¥1,234,567\n/],
  ['BHD', /Total \(BHD\) BHD\s1,234\.567\n/],
  ['INR', /Total \(INR\) ₹12,345\.67\n/],
])('%s keeps its own digits', async (currency, total) => {
  const lines = [aLine({ unitPriceCents: 1234567 })];
  expect((await printed(aQuoteDocument({ currency, lines }))).text).toMatch(
    total,
  );
});

test.each([
  ['US', 612, 792],
  ['GB', 595.28, 841.89],
])('the paper in %s', async (country, width, height) => {
  const { pages } = await printed(aQuoteDocument(), paperFor(country));
  expect(pages[0]).toMatchObject({ width, height });
});

test('a report keeps each heading on the page of its chart', async () => {
  const { pages } = await printed({
    ...aQuoteDocument(),
    title: 'Goal report',
    blocks: numbered(4, n => [
      { kind: 'heading', text: `Objective ${n}` },
      { kind: 'paragraph', text: '14 days early', tone: 'good' },
      {
        kind: 'facts',
        facts: numbered(6, fact => ({
          label: `Figure ${fact}`,
          value: '8.57',
          caption: 'units a week',
        })),
      },
      { kind: 'chart', chart: aBurnDown() },
    ]).flat(),
  });
  for (const { text } of pages) {
    expect(text).toContain('Figure 6\n8.57\nunits a week');
    for (const label of ['Remaining work units', 'Projection', 'Target']) {
      expect(timesIn(text, label)).toBe(timesIn(text, 'Objective'));
    }
  }
});

test('wherever the pages break, no text is lost and the total is never alone', async () => {
  const typesetter = typesetterFor(await openFontsFor('', readFont));
  const rowCounts = fc.array(
    fc.oneof(fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 70 })),
    {
      minLength: 1,
      maxLength: 12,
    },
  );
  fc.assert(
    fc.property(rowCounts, fc.constantFrom('US', 'DE'), (counts, country) => {
      const descriptions = counts.map((count, line) =>
        numbered(count, row => `Row ${line}.${row}`),
      );
      const paper = paperFor(country);
      const pages = layOutPages(
        aQuoteDocument({
          lines: descriptions.map(rows =>
            aLine({ description: rows.join('\n') }),
          ),
        }),
        paper,
        typesetter,
      ).map(marks =>
        marks.filter(
          mark => mark.kind === 'text' && mark.y < paper.height - 60,
        ),
      );
      const texts = pages.map(marks => marks.map(mark => mark.line.text));
      const rowsOf = page => page.filter(text => text.startsWith('Row'));
      expect(texts.flatMap(rowsOf)).toEqual(descriptions.flat());
      for (const page of texts) {
        expect(rowsOf(page)).not.toEqual([]);
        expect(page.filter(text => text === 'Unit price')).toHaveLength(1);
      }
      expect(texts.at(-1)).toEqual(
        expect.arrayContaining(['Subtotal', 'Total (USD)']),
      );
    }),
  );
});

describe('characters that the fonts lack', () => {
  test('are named, and no PDF is made', async () => {
    const document = aQuoteDocument({
      clientCompany: '株式会社 Acme 🎉',
      clientName: 'דנה 🎉',
    });
    expect(unprintableIn(document)).toEqual(['株式会社', '🎉', 'דנה']);
    await expect(makePdf(document, A4, readFont)).rejects.toThrow(RangeError);
  });

  test('do not count in notes that are left out', () => {
    expect(unprintableIn(aQuoteDocument({ notes: '🎉' }))).toEqual([]);
  });

  test('do not include what pasted text carries unseen', async () => {
    const clientPhone = '\u202A+1\u00A0202\u2011555\u202C\tex\u00ADt\u200B';
    const { text } = await printed(aQuoteDocument({ clientPhone }));
    expect(text).toMatch(/\+1\s202-555 ext\n/);
  });

  test('are all known without opening a font', () => {
    const document = aQuoteDocument();
    const accepted = [
      ...forPrint(
        numbered(0xffff, code => String.fromCharCode(code))
          .filter(
            title =>
              unprintableIn({ ...document, blocks: [], title }).length === 0,
          )
          .join(''),
      ).replace('\n', ''),
    ];
    expect(accepted.length).toBeGreaterThan(1500);
    for (const font of [files.content, files.contentStrong].map(openFont)) {
      expect(
        accepted.filter(each => !font.hasGlyphForCodePoint(each.charCodeAt(0))),
      ).toEqual([]);
    }
  });
});

// The subsetter halves glyph offsets, so an odd one would garble the text unseen by a reader.
test('every glyph of every face starts at an even offset', () => {
  for (const font of Object.values(files).map(openFont)) {
    expect(font.loca.offsets.filter(offset => offset % 2)).toEqual([]);
  }
});
