import { getInquiry } from '../api/inquiries';
import { getProgram } from '../api/programs';
import { getQuote } from '../api/quotes';
import { getLastCurrency } from '../api/remembered';
import { listUnfinishedQuotes } from '../api/unfinishedQuotes';
import { readClock } from '../device/clock';
import { newId } from '../device/ids';
import { deviceMarks } from '../device/locale';
import { emptyQuote, retypedQuote, typedQuote } from '../rules/quotes/form';
import { lineForProgram } from '../rules/quotes/lines';
import type { QuoteSource } from '../types/navigation';
import type { QuoteInput, TypedQuote } from '../types/quotes';
import { useFirstValues } from './reads';

export type QuoteFormStart = {
  id: string;
  isNew: boolean;
  /** The values come from an unfinished form, and so are unsaved from the start. */
  isResumed: boolean;
  values: TypedQuote;
};

async function newQuoteFrom({
  copyOfId,
  programId,
  inquiryId,
}: QuoteSource): Promise<QuoteInput> {
  const [currency, original, program, inquiry] = await Promise.all([
    getLastCurrency(),
    copyOfId && getQuote(copyOfId),
    programId && getProgram(programId),
    inquiryId && getInquiry(inquiryId),
  ]);
  const empty = emptyQuote(currency, readClock().today);
  return {
    ...empty,
    ...(original && { ...original, validUntil: empty.validUntil }),
    ...(program && {
      currency: program.currency,
      lines: [lineForProgram(program)],
    }),
    ...(inquiry && {
      clientName: inquiry.name,
      clientCompany: inquiry.company,
      clientEmail: inquiry.email,
      clientPhone: inquiry.phone,
    }),
  };
}

async function readStart(source: QuoteSource): Promise<QuoteFormStart | null> {
  // Edit, too, carries on from what was typed and never saved.
  const wanted = source.unfinishedId ?? source.quoteId;
  const unfinished =
    wanted && (await listUnfinishedQuotes()).find(({ id }) => id === wanted);
  if (unfinished) {
    const { id, quoteId, form } = unfinished;
    return {
      id,
      isNew: quoteId === null,
      isResumed: true,
      values: retypedQuote(form.values, form.marks, deviceMarks),
    };
  }
  if (source.unfinishedId) {
    return null;
  }
  const quote = await (source.quoteId
    ? getQuote(source.quoteId)
    : newQuoteFrom(source));
  return (
    quote && {
      id: source.quoteId ?? newId(),
      isNew: !source.quoteId,
      isResumed: false,
      values: typedQuote(quote, deviceMarks),
    }
  );
}

export function useQuoteFormStart(
  source: QuoteSource,
): QuoteFormStart | null | undefined {
  return useFirstValues(source, () => readStart(source));
}
