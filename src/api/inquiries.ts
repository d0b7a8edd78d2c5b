import { searchTextOf } from '../rules/search';
import type { Inquiry, InquiryInput, InquirySummary } from '../types/inquiries';
import type { Moment } from '../types/time';
import {
  inTurn,
  select,
  selectNumber,
  selectOne,
  write,
} from './database/connection';
import {
  deleteRow,
  matchesSearch,
  pageClause,
  upsertRow,
  type Row,
} from './database/statements';

type Stored<Shape> = Omit<Shape, 'isFollowedUp'> & { isFollowedUp: number };

export type InquiryRow = Stored<Inquiry>;

export const INQUIRY_COLUMNS =
  'id, name, company, email, phone, topic, message, isFollowedUp, createdAt';

export function inquiryFromRow(row: InquiryRow): Inquiry {
  return { ...row, isFollowedUp: row.isFollowedUp === 1 };
}

export function inquiryToRow(inquiry: Inquiry): Row & { id: string } {
  const { name, company, email, phone, topic, message } = inquiry;
  return {
    ...inquiry,
    isFollowedUp: Number(inquiry.isFollowedUp),
    searchText: searchTextOf(name, company, email, phone, topic, message),
  };
}

/** Those still waiting come first; newest first within each kind. */
export async function listInquiries(
  search: string,
  page: number,
): Promise<InquirySummary[]> {
  const where = matchesSearch(search);
  const rows = await select<Stored<InquirySummary>>(
    `SELECT id, name, company, topic, isFollowedUp, createdAt FROM inquiries
     WHERE ${where.sql} ORDER BY isFollowedUp, createdAt DESC ${pageClause(page)}`,
    where.params,
  );
  return rows.map(row => ({ ...row, isFollowedUp: row.isFollowedUp === 1 }));
}

export function countWaitingInquiries(): Promise<number> {
  return selectNumber('SELECT count(*) FROM inquiries WHERE isFollowedUp = 0');
}

export async function getInquiry(id: string): Promise<Inquiry | null> {
  const row = await selectOne<InquiryRow>(
    `SELECT ${INQUIRY_COLUMNS} FROM inquiries WHERE id = ?`,
    [id],
  );
  return row && inquiryFromRow(row);
}

/** The caller supplies the id, so saving twice stores one inquiry. */
export function saveInquiry(
  id: string,
  input: InquiryInput,
  { now }: Moment,
): Promise<Inquiry> {
  return inTurn(async commit => {
    const stored = await getInquiry(id);
    const inquiry = {
      ...input,
      id,
      isFollowedUp: stored?.isFollowedUp ?? false,
      createdAt: stored?.createdAt ?? now,
    };
    await commit([upsertRow('inquiries', inquiryToRow(inquiry))]);
    return inquiry;
  });
}

export function setFollowedUp(
  id: string,
  isFollowedUp: boolean,
): Promise<void> {
  return write({
    sql: 'UPDATE inquiries SET isFollowedUp = ? WHERE id = ?',
    params: [Number(isFollowedUp), id],
  });
}

export function deleteInquiry(id: string): Promise<void> {
  return write(deleteRow('inquiries', id));
}
