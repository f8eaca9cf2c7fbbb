/**
 * `MIGRATIONS[n]` takes the database from `user_version` n to n + 1. A released entry never
 * changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    holderName TEXT NOT NULL,
    accountNumber TEXT,
    bankId TEXT NOT NULL,
    disputesEmail TEXT NOT NULL,
    isDisputesEmailConfirmed INTEGER NOT NULL,
    paydayDay INTEGER NOT NULL CHECK (paydayDay BETWEEN 1 AND 31),
    reminderTime TEXT NOT NULL,
    notificationsEnabled INTEGER NOT NULL,
    onboarded INTEGER NOT NULL
  );

  CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    columnMap TEXT NOT NULL,
    rowCount INTEGER NOT NULL,
    skippedCount INTEGER NOT NULL,
    firstDate TEXT NOT NULL,
    lastDate TEXT NOT NULL
  );

  CREATE TABLE recurringDebits (
    id TEXT PRIMARY KEY,
    merchantName TEXT NOT NULL,
    normalizedKey TEXT NOT NULL,
    reference TEXT,
    kind TEXT NOT NULL,
    cadence TEXT,
    dueDay INTEGER,
    dueMonth INTEGER,
    shiftRule TEXT NOT NULL,
    meanAmountCents INTEGER NOT NULL,
    lastAmountCents INTEGER NOT NULL,
    lastDate TEXT NOT NULL,
    firstSeenDate TEXT NOT NULL,
    nextDate TEXT,
    state TEXT NOT NULL,
    lockedAt TEXT,
    stateChangedAt TEXT,
    isNameEdited INTEGER NOT NULL,
    deletedThroughDate TEXT,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE transactions (
    id TEXT PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES imports (id),
    date TEXT NOT NULL,
    description TEXT NOT NULL,
    normalizedKey TEXT NOT NULL,
    amountCents INTEGER NOT NULL,
    direction TEXT NOT NULL CHECK ((direction = 'debit') = (amountCents < 0)),
    reference TEXT,
    hash TEXT NOT NULL UNIQUE,
    debitId TEXT REFERENCES recurringDebits (id) ON DELETE SET NULL,
    isReturned INTEGER NOT NULL
  );
  CREATE INDEX transactionsByDate ON transactions (date);
  CREATE INDEX transactionsByDebit ON transactions (debitId, date) WHERE debitId IS NOT NULL;

  CREATE TABLE importLinks (
    importId TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
    transactionId TEXT NOT NULL REFERENCES transactions (id) ON DELETE CASCADE,
    description TEXT NOT NULL,
    hash TEXT NOT NULL,
    PRIMARY KEY (transactionId, importId)
  );

  CREATE TABLE flags (
    id TEXT PRIMARY KEY,
    debitId TEXT NOT NULL REFERENCES recurringDebits (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    title TEXT NOT NULL,
    reason TEXT NOT NULL,
    chargeDate TEXT NOT NULL,
    evidenceKey TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    dismissed INTEGER NOT NULL
  );

  CREATE TABLE disputes (
    id TEXT PRIMARY KEY,
    debitId TEXT NOT NULL REFERENCES recurringDebits (id) ON DELETE CASCADE,
    transactionId TEXT REFERENCES transactions (id) ON DELETE SET NULL,
    chargeDate TEXT NOT NULL,
    chargeAmountCents INTEGER NOT NULL,
    reason TEXT NOT NULL,
    isStopRequested INTEGER NOT NULL,
    body TEXT NOT NULL,
    isBodyEdited INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    sent INTEGER NOT NULL,
    sentAt TEXT,
    withdrawnAt TEXT,
    previousState TEXT,
    previousStateChangedAt TEXT
  );

  CREATE TABLE seals (
    id TEXT PRIMARY KEY,
    earnedAt TEXT
  );

  CREATE TABLE scheduledReminders (
    debitId TEXT NOT NULL REFERENCES recurringDebits (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    notificationId TEXT NOT NULL
  );
  `,
];
