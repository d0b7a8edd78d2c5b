import type { Statement } from './sqlDriver';

/** SQLite's own limit. */
const MOST_PARAMETERS = 32_766;

const QUOTED = /'[^']*'/g;
// A trigger's one statement ends in "; END".
const SECOND_STATEMENT = /;(?!\s*(END\s*)?$)/;
const NUL_OR_HALF_A_PAIR =
  /\0|[\uD800-\uDBFF](?![\uDC00-\uDFFF])|(?:^|[^\uD800-\uDBFF])[\uDC00-\uDFFF]/;

function isPortableValue(value: unknown): boolean {
  return typeof value === 'string'
    ? !NUL_OR_HALF_A_PAIR.test(value)
    : value === null || Number.isFinite(value);
}

/**
 * Refuses what the three drivers would each treat in their own way. A phone
 * would run the first statement alone, bind NULL for a missing value or NaN,
 * ignore a surplus value and cut text at a NUL, all in silence.
 */
export function portable(statement: Statement): Statement {
  const { sql, params = [] } = statement;
  const unquoted = sql.replace(QUOTED, '');
  if (SECOND_STATEMENT.test(unquoted)) {
    throw new SyntaxError('Pass one SQL statement at a time');
  }
  if (params.length !== unquoted.split('?').length - 1) {
    throw new RangeError('Pass one value for each "?"');
  }
  if (params.length > MOST_PARAMETERS) {
    throw new RangeError(`Pass at most ${MOST_PARAMETERS} values`);
  }
  for (const value of params) {
    if (!isPortableValue(value)) {
      throw new TypeError('Pass only null, finite numbers and clean text');
    }
  }
  return statement;
}
