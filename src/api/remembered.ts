import { DEFAULT_CURRENCY } from '../rules/currencies';
import { selectOne, write } from './database/connection';
import type { Statement } from './database/sqlDriver';
import { deleteRow, upsertRow } from './database/statements';

type RememberedKey = 'currency' | 'preparedBy' | 'lastBackupOn';

export async function getRemembered(
  key: RememberedKey,
): Promise<string | null> {
  const row = await selectOne<{ value: string }>(
    'SELECT value FROM remembered WHERE id = ?',
    [key],
  );
  return row?.value ?? null;
}

/** An empty value forgets the key. */
export function remembering(key: RememberedKey, value: string): Statement {
  return value
    ? upsertRow('remembered', { id: key, value })
    : deleteRow('remembered', key);
}

export function saveRemembered(
  key: RememberedKey,
  value: string,
): Promise<void> {
  return write(remembering(key, value));
}

export async function getLastCurrency(): Promise<string> {
  return (await getRemembered('currency')) ?? DEFAULT_CURRENCY;
}
