import type { Tone } from '../theme';
import { PROGRAM_CATEGORIES, type ProgramCategory } from '../types/programs';
import type { QuoteStatus } from '../types/quotes';

type TonedLabel = { label: string; tone: Tone };

export const STATUS_LABELS: Record<QuoteStatus, TonedLabel> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  approved: { label: 'Approved', tone: 'good' },
  declined: { label: 'Declined', tone: 'bad' },
  expired: { label: 'Expired', tone: 'caution' },
};

export const CATEGORY_LABELS: Record<ProgramCategory, TonedLabel> = {
  coaching: { label: 'Coaching', tone: 'indigo' },
  operational_rhythm: { label: 'Operational rhythm', tone: 'sky' },
};

export const CATEGORY_OPTIONS = PROGRAM_CATEGORIES.map(value => ({
  value,
  label: CATEGORY_LABELS[value].label,
}));

export const NOT_SENT = 'Saved on this device — not sent';
