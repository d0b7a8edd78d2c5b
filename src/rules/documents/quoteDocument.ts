import Big from 'big.js';
import { LIMITS } from '../../constants/limits';
import type { CompanyContent } from '../../types/company';
import type { NumberMarks } from '../../types/locale';
import type { Quote, QuoteLine } from '../../types/quotes';
import { formatDay } from '../days';
import { formatNumber } from '../decimals';
import { formatMoney } from '../money';
import { formatTerms } from '../quotes/lines';
import { lineCents, totalsOf } from '../quotes/totals';
import { cleanLine } from '../text';
import { fileNameFrom } from './fileNames';
import {
  letterheadOf,
  type Block,
  type BlockOf,
  type OutgoingDocument,
  type PricedRow,
} from './model';

export type QuoteDocumentOptions = {
  company: CompanyContent;
  marks: NumberMarks;
  includeNotes: boolean;
  preparedBy: string;
};

/** The first line is the title, unless it is a paragraph in itself. */
function titled(description: string): Pick<PricedRow, 'title' | 'text'> {
  const [title = '', ...rest] = description.split('\n');
  return title.length > LIMITS.lineCharacters
    ? { title: '', text: description }
    : { title, text: rest.join('\n') };
}

/** A client sees no empty discount, and no fitted percentage such as 11.1111% to puzzle over. */
export function pricesOf(
  quote: Quote,
  marks: NumberMarks,
  reader: 'client' | 'coach',
): BlockOf<'prices'> {
  const money = (cents: number) => formatMoney(cents, quote.currency, marks);
  const rowOf = (line: QuoteLine): PricedRow => ({
    ...titled(line.description),
    detail: line.programTerms && formatTerms(line.programTerms),
    bullets: line.programTerms?.outcomes ?? [],
    quantity: formatNumber(line.quantity, marks),
    unitPrice: money(line.unitPriceCents),
    amount: money(lineCents(line)),
  });
  const totals = totalsOf(quote.lines, quote.discountPct);
  const sums = [{ label: 'Subtotal', value: money(totals.subtotalCents) }];
  const { discountPct } = quote;
  if (reader === 'coach' || totals.discountCents > 0) {
    const showsPct =
      reader === 'coach' || Big(discountPct).round(2).eq(discountPct);
    sums.push({
      label: showsPct
        ? `Discount (${formatNumber(discountPct, marks)}%)`
        : 'Discount',
      value:
        (totals.discountCents > 0 ? '−' : '') + money(totals.discountCents),
    });
  }
  return {
    kind: 'prices',
    rows: quote.lines.map(rowOf),
    sums,
    total: {
      label: `Total (${quote.currency})`,
      value: money(totals.totalCents),
    },
  };
}

function partiesOf(quote: Quote, preparedBy: string): Block {
  const { clientCompany, clientName, clientEmail, clientPhone } = quote;
  const client = [clientCompany, clientName, clientEmail, clientPhone];
  return {
    kind: 'parties',
    parties: [
      { caption: 'Prepared for', lines: client.flatMap(line => line || []) },
      ...(preparedBy ? [{ caption: 'Prepared by', lines: [preparedBy] }] : []),
    ],
  };
}

export function quoteDocument(
  quote: Quote,
  { company, marks, includeNotes, preparedBy }: QuoteDocumentOptions,
): OutgoingDocument {
  const blocks: Block[] = [
    {
      kind: 'facts',
      facts: [
        { label: 'Issued', value: formatDay(quote.issuedOn) },
        { label: 'Valid until', value: formatDay(quote.validUntil) },
      ],
    },
    partiesOf(quote, cleanLine(preparedBy)),
    pricesOf(quote, marks, 'client'),
  ];
  if (includeNotes && quote.notes) {
    blocks.push({ kind: 'paragraph', caption: 'Notes', text: quote.notes });
  }
  return {
    title: `Quote ${quote.number}`,
    fileName: fileNameFrom(`${quote.number} ${quote.clientCompany}`),
    letterhead: letterheadOf(company),
    blocks,
  };
}
