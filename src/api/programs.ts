import { searchTextOf } from '../rules/search';
import { CATEGORY_LABELS } from '../constants/labels';
import type { Program, ProgramFilter, ProgramInput } from '../types/programs';
import type { Moment } from '../types/time';
import { inTurn, select, selectNumber, selectOne } from './database/connection';
import {
  allOf,
  deleteRow,
  matchesSearch,
  pageClause,
  upsertRow,
  type Row,
} from './database/statements';

export type ProgramRow = Omit<Program, 'outcomes' | 'isSample'> & {
  outcomes: string;
  isSample: number;
};

export const PROGRAM_COLUMNS = `id, title, category, summary, outcomes, durationWeeks, sessions,
  priceMinCents, priceMaxCents, currency, isSample, createdAt, updatedAt`;

export function programFromRow(row: ProgramRow): Program {
  return {
    ...row,
    outcomes: JSON.parse(row.outcomes),
    isSample: row.isSample === 1,
  };
}

export function programToRow(program: Program): Row & { id: string } {
  return {
    ...program,
    outcomes: JSON.stringify(program.outcomes),
    isSample: Number(program.isSample),
    searchText: searchTextOf(
      program.title,
      CATEGORY_LABELS[program.category].label,
      program.summary,
    ),
  };
}

export async function listPrograms(
  { search, category }: ProgramFilter,
  page: number,
): Promise<Program[]> {
  const where = allOf(
    matchesSearch(search),
    category !== 'all' && { sql: 'category = ?', params: [category] },
  );
  const rows = await select<ProgramRow>(
    `SELECT ${PROGRAM_COLUMNS} FROM programs WHERE ${where.sql} ORDER BY searchText ${pageClause(page)}`,
    where.params,
  );
  return rows.map(programFromRow);
}

export async function getProgram(id: string): Promise<Program | null> {
  const row = await selectOne<ProgramRow>(
    `SELECT ${PROGRAM_COLUMNS} FROM programs WHERE id = ?`,
    [id],
  );
  return row && programFromRow(row);
}

export function countQuotesUsing(programId: string): Promise<number> {
  return selectNumber(
    'SELECT count(DISTINCT quoteId) FROM quoteLines WHERE programId = ?',
    [programId],
  );
}

/** Creates or updates. An edited sample becomes the user's own. */
export function saveProgram(
  id: string,
  input: ProgramInput,
  { now }: Moment,
): Promise<Program> {
  return inTurn(async commit => {
    const stored = await getProgram(id);
    if (
      stored &&
      stored.currency !== input.currency &&
      (await countQuotesUsing(id)) > 0
    ) {
      throw new Error('A quoted program keeps its currency');
    }
    const program = {
      ...input,
      id,
      isSample:
        stored?.isSample === true &&
        JSON.stringify({ ...stored, ...input }) === JSON.stringify(stored),
      createdAt: stored?.createdAt ?? now,
      updatedAt: now,
    };
    await commit([upsertRow('programs', programToRow(program))]);
    return program;
  });
}

export type ProgramDeletion =
  { isDeleted: true } | { isDeleted: false; quoteCount: number };

export function deleteProgram(id: string): Promise<ProgramDeletion> {
  return inTurn(async commit => {
    const quoteCount = await countQuotesUsing(id);
    if (quoteCount > 0) {
      return { isDeleted: false, quoteCount };
    }
    await commit([deleteRow('programs', id)]);
    return { isDeleted: true };
  });
}
