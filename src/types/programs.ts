import type { Instant } from './time';

export const PROGRAM_CATEGORIES = ['coaching', 'operational_rhythm'] as const;
export type ProgramCategory = (typeof PROGRAM_CATEGORIES)[number];

export type ProgramInput = {
  title: string;
  category: ProgramCategory;
  summary: string;
  outcomes: string[];
  durationWeeks: number;
  sessions: number;
  priceMinCents: number;
  priceMaxCents: number;
  currency: string;
};

export type Program = ProgramInput & {
  id: string;
  isSample: boolean;
  createdAt: Instant;
  updatedAt: Instant;
};

export type ProgramFilter = {
  search: string;
  category: ProgramCategory | 'all';
};
