import { v7 } from 'uuid';

/** Time-ordered, so that new rows land together at the end of an index. */
export function newId(): string {
  return v7();
}
