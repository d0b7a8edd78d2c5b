import type { Goal } from './forecasts';
import type { Inquiry } from './inquiries';
import type { Program } from './programs';
import type { Quote, UnfinishedQuote } from './quotes';

/** One record of each list that the user's data is made of. */
export type Records = {
  programs: Program;
  quotes: Quote;
  forecasts: Goal;
  inquiries: Inquiry;
  unfinishedQuotes: UnfinishedQuote;
  remembered: { id: string; value: string };
};

export type ListName = keyof Records;

/** Parents before the records that refer to them. */
export const LIST_NAMES: ListName[] = [
  'programs',
  'quotes',
  'forecasts',
  'inquiries',
  'unfinishedQuotes',
  'remembered',
];

export type Lists = { [List in ListName]: Records[List][] };
export type RecordCounts = Record<ListName, number>;
