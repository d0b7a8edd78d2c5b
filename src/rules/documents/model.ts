import type { Tone } from '../../theme';
import type { CompanyContent } from '../../types/company';
import type { Chart } from '../charts/model';

export type Fact = {
  label: string;
  value: string;
  /** A quieter line under the value, such as its unit. */
  caption?: string;
  tone?: Tone;
};

export type PricedRow = {
  /** Stands out above `text`. Either may be empty. */
  title: string;
  text: string;
  detail: string | null;
  bullets: string[];
  quantity: string;
  unitPrice: string;
  amount: string;
};

export const PRICE_COLUMNS = {
  title: 'Description',
  quantity: 'Qty',
  unitPrice: 'Unit price',
  amount: 'Amount',
} as const;

export type Block =
  /** Opens a section, and stays on the same page as the start of it. */
  | { kind: 'heading'; text: string }
  | { kind: 'paragraph'; caption?: string; text: string; tone?: Tone }
  | { kind: 'facts'; facts: Fact[] }
  /** Side by side where there is room. Each one's first line is its name. */
  | { kind: 'parties'; parties: { caption: string; lines: string[] }[] }
  | { kind: 'prices'; rows: PricedRow[]; sums: Fact[]; total: Fact }
  | { kind: 'chart'; chart: Chart };

export type BlockOf<Kind> = Extract<Block, { kind: Kind }>;

export type Letterhead = { name: string; lines: string[] };

/** What leaves the device. The preview, the text and the PDF each render it. */
export type OutgoingDocument = {
  title: string;
  /** Without an extension. Make it with `fileNameFrom`. */
  fileName: string;
  letterhead: Letterhead;
  blocks: Block[];
};

export function letterheadOf({
  name,
  office,
  contact,
}: CompanyContent): Letterhead {
  return {
    name,
    lines: [office.addressText, `${contact.phone} · ${contact.email}`],
  };
}

/** "Quote Q-2027-0003 from Example Coaching Partners" */
export function subjectOf({ title, letterhead }: OutgoingDocument): string {
  return `${title} from ${letterhead.name}`;
}
