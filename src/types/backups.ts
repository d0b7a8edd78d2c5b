import type { Goal } from './forecasts';
import type { Inquiry } from './inquiries';
import type { Program } from './programs';
import type { Quote, UnfinishedQuote } from './quotes';
import type { Instant } from './time';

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
export type ExportedList = 'quotes' | 'forecasts';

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

export type BackupSummary = { createdAt: Instant; counts: RecordCounts };

/** Told how much of a long job is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

/** Adds text to the end of a file. Resolves with the file's size in bytes. */
export type Append = (text: string) => Promise<number>;

/** A file to be written piece by piece, and saved where the user chooses. */
export type OutgoingFile = {
  name: string;
  mimeType: string;
  write(append: Append): Promise<void>;
};

export type PickedFile = {
  /** In bytes. */
  size: number;
  /** Visits the text from its start, piece by piece. Resolves with false if it is not UTF-8. */
  read(
    visit: (text: string, bytesRead: number) => Promise<void>,
  ): Promise<boolean>;
};

/** A file that passed every check, beside what it would replace. */
export type CheckedBackup = BackupSummary & {
  file: PickedFile;
  present: RecordCounts;
};
