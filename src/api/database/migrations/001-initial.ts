const DAY = "GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";

const FORECAST_COLUMNS = `
  title TEXT NOT NULL CHECK (title <> ''),
  totalMilestones INTEGER NOT NULL CHECK (totalMilestones >= 1),
  completedMilestones INTEGER NOT NULL CHECK (completedMilestones BETWEEN 0 AND totalMilestones),
  remainingUnits REAL NOT NULL CHECK (remainingUnits >= 0),
  weeklyVelocity REAL NOT NULL CHECK (weeklyVelocity > 0),
  focusHours REAL NOT NULL CHECK (focusHours BETWEEN 0 AND 80),
  efficiencyPct REAL NOT NULL CHECK (efficiencyPct BETWEEN -50 AND 50),
  targetDate TEXT NOT NULL CHECK (targetDate ${DAY}),
  bufferDays INTEGER NOT NULL CHECK (bufferDays BETWEEN 0 AND 90),
  completionPct REAL NOT NULL,
  adjustedVelocity REAL NOT NULL,
  weeksRemaining REAL NOT NULL,
  forecastDate TEXT NOT NULL CHECK (forecastDate ${DAY}),
  requiredVelocity REAL,
  varianceDays INTEGER NOT NULL,
  cutUnits REAL NOT NULL CHECK (cutUnits >= 0),
  calculatedOn TEXT NOT NULL CHECK (calculatedOn ${DAY}),
  createdAt TEXT NOT NULL`;

function notingDeletes(table: string): string {
  return `CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table}
    BEGIN UPDATE meta SET hasRemnants = 1 WHERE NOT hasRemnants; END`;
}

export const initialSchema: string[] = [
  `CREATE TABLE meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    seeded INTEGER NOT NULL CHECK (seeded IN (0, 1)),
    schemaVersion INTEGER NOT NULL,
    hasRemnants INTEGER NOT NULL CHECK (hasRemnants IN (0, 1))
  ) STRICT`,
  'INSERT INTO meta VALUES (1, 0, 0, 0)',

  'CREATE TABLE remembered (id TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT',

  `CREATE TABLE programs (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL CHECK (title <> ''),
    category TEXT NOT NULL CHECK (category IN ('coaching', 'operational_rhythm')),
    durationWeeks INTEGER NOT NULL CHECK (durationWeeks BETWEEN 1 AND 104),
    sessions INTEGER NOT NULL CHECK (sessions >= 0),
    priceMinCents INTEGER NOT NULL CHECK (priceMinCents >= 0),
    priceMaxCents INTEGER NOT NULL CHECK (priceMaxCents >= priceMinCents),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    isSample INTEGER NOT NULL CHECK (isSample IN (0, 1)),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    summary TEXT NOT NULL,
    outcomes TEXT NOT NULL CHECK (json_valid(outcomes))
  ) STRICT`,
  // The search text starts with the folded title, so this is alphabetical order.
  'CREATE INDEX programsByTitle ON programs (searchText, category)',

  `CREATE TABLE quotes (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    number TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'approved', 'declined', 'expired')),
    validUntil TEXT NOT NULL CHECK (validUntil ${DAY}),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    discountPct REAL NOT NULL CHECK (discountPct BETWEEN 0 AND 100),
    totalCents INTEGER NOT NULL CHECK (totalCents >= 0),
    isSample INTEGER NOT NULL CHECK (isSample IN (0, 1)),
    clientName TEXT NOT NULL,
    clientCompany TEXT NOT NULL CHECK (clientCompany <> ''),
    clientEmail TEXT,
    clientPhone TEXT,
    searchText TEXT NOT NULL,
    issuedOn TEXT NOT NULL CHECK (issuedOn ${DAY}),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    notes TEXT NOT NULL
  ) STRICT`,
  // Searches and tallies scan these two narrow indexes, never the table.
  'CREATE INDEX quotesInOrder ON quotes (serial, status, searchText, number)',
  'CREATE INDEX quotesByStatus ON quotes (status, currency, validUntil, totalCents, searchText, number)',
  "CREATE INDEX openQuotes ON quotes (validUntil) WHERE status IN ('draft', 'sent')",
  'CREATE INDEX quotesByClient ON quotes (searchText)',

  `CREATE TABLE quoteLines (
    id TEXT PRIMARY KEY,
    quoteId TEXT NOT NULL REFERENCES quotes (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    programId TEXT REFERENCES programs (id),
    quantity INTEGER NOT NULL CHECK (quantity >= 1),
    unitPriceCents INTEGER NOT NULL CHECK (unitPriceCents >= 0),
    description TEXT NOT NULL,
    programTerms TEXT CHECK (programTerms IS NULL OR json_valid(programTerms)),
    UNIQUE (quoteId, sortOrder)
  ) STRICT`,
  'CREATE INDEX linesByProgram ON quoteLines (programId, quoteId) WHERE programId IS NOT NULL',

  `CREATE TABLE quoteLog (
    quoteId TEXT NOT NULL REFERENCES quotes (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    event TEXT NOT NULL CHECK (json_valid(event)),
    PRIMARY KEY (quoteId, position)
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE unfinishedQuotes (
    id TEXT PRIMARY KEY,
    quoteId TEXT REFERENCES quotes (id) ON DELETE CASCADE,
    form TEXT NOT NULL CHECK (json_valid(form)),
    updatedAt TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE forecasts (
    id TEXT PRIMARY KEY,
    goalId TEXT NOT NULL UNIQUE,
    ${FORECAST_COLUMNS},
    searchText TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX forecastsInOrder ON forecasts (createdAt, id, varianceDays, targetDate, calculatedOn, remainingUnits, searchText)',
  'CREATE INDEX forecastsLateFirst ON forecasts ((remainingUnits > 0 AND varianceDays > 0), createdAt, id)',
  'CREATE INDEX forecastsByDay ON forecasts (calculatedOn, completionPct, completedMilestones)',

  `CREATE TABLE forecastLog (
    id TEXT PRIMARY KEY,
    goalId TEXT NOT NULL REFERENCES forecasts (goalId) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    ${FORECAST_COLUMNS},
    UNIQUE (goalId, position)
  ) STRICT`,

  `CREATE TABLE inquiries (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    company TEXT NOT NULL,
    email TEXT NOT NULL,
    phone TEXT,
    topic TEXT NOT NULL,
    isFollowedUp INTEGER NOT NULL CHECK (isFollowedUp IN (0, 1)),
    createdAt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    message TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX inquiriesInOrder ON inquiries (isFollowedUp, createdAt DESC)',

  ...['programs', 'quotes', 'forecasts', 'forecastLog', 'inquiries'].map(
    notingDeletes,
  ),
];
