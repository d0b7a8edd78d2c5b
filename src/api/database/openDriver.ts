import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { OpenDriver } from './sqlDriver';

const name = 'workspace.sqlite';

function connect(): NitroSQLiteConnection {
  try {
    return open({ name });
  } catch {
    // A JavaScript reload leaves the native connection open.
    NitroSQLite.native.close(name);
    return open({ name });
  }
}

let connection: NitroSQLiteConnection | undefined;

export const openDriver: OpenDriver = async () => {
  const database = (connection ??= connect());
  return {
    query: async ({ sql, params }) =>
      (await database.executeAsync(sql, params)).results,
    // Not `transaction()`, which never rolls back a failed COMMIT.
    batch: async statements => {
      await database.executeBatchAsync(
        // An empty list would count as no rows to run the statement for.
        statements.map(({ sql, params }) => ({
          query: sql,
          params: params?.length ? params : undefined,
        })),
      );
    },
  };
};
