import type {Transaction} from '../types';

// Each `encryptedData` column holds the row's identifying and free-text fields
// as encrypted JSON. Instants are epoch milliseconds.
const STATEMENTS = [
  'CREATE TABLE key_check (encryptedData BLOB NOT NULL) STRICT',

  `CREATE TABLE stored_values (
    id TEXT PRIMARY KEY,
    encryptedData BLOB NOT NULL
  ) STRICT`,

  `CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('active', 'discharged')),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,

  `CREATE TABLE goals (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    domain TEXT NOT NULL,
    status TEXT NOT NULL
      CHECK (status IN ('not_started', 'in_progress', 'met', 'discontinued')),
    baselinePct REAL CHECK (baselinePct BETWEEN 0 AND 100),
    targetPct REAL NOT NULL CHECK (targetPct BETWEEN 1 AND 100),
    targetCueLevel TEXT,
    requiredSessionCount INTEGER NOT NULL CHECK (requiredSessionCount >= 1),
    sortIndex INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX goals_by_client ON goals (clientId)',

  `CREATE TABLE schedule_entries (
    id TEXT PRIMARY KEY,
    weekdayIndex INTEGER NOT NULL CHECK (weekdayIndex BETWEEN 0 AND 6),
    startTime TEXT NOT NULL,
    durationMinutes INTEGER NOT NULL CHECK (durationMinutes >= 1)
  ) STRICT`,

  `CREATE TABLE schedule_members (
    id TEXT PRIMARY KEY,
    scheduleEntryId TEXT NOT NULL REFERENCES schedule_entries ON DELETE CASCADE,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    UNIQUE (scheduleEntryId, clientId)
  ) STRICT`,
  'CREATE INDEX schedule_members_by_client ON schedule_members (clientId)',
  `CREATE TRIGGER delete_empty_schedule_entries AFTER DELETE ON clients BEGIN
    DELETE FROM schedule_entries
    WHERE id NOT IN (SELECT scheduleEntryId FROM schedule_members);
  END`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    clientId TEXT REFERENCES clients ON DELETE CASCADE,
    date INTEGER NOT NULL,
    durationSec INTEGER NOT NULL CHECK (durationSec >= 0),
    attendanceStatus TEXT NOT NULL CHECK (attendanceStatus IN
      ('attended', 'client_absent', 'clinician_absent', 'refused', 'cancelled')),
    groupSessionId TEXT,
    makeUpForSessionId TEXT
      REFERENCES sessions ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    scheduleEntryId TEXT,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX sessions_by_client ON sessions (clientId, date)',
  'CREATE INDEX sessions_by_date ON sessions (attendanceStatus, date)',
  'CREATE INDEX sessions_by_group ON sessions (groupSessionId)',
  'CREATE INDEX sessions_by_make_up ON sessions (makeUpForSessionId)',

  `CREATE TABLE trial_targets (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    goalId TEXT REFERENCES goals ON DELETE SET NULL,
    correct INTEGER NOT NULL CHECK (correct >= 0),
    incorrect INTEGER NOT NULL CHECK (incorrect >= 0),
    cueLevel TEXT
      CHECK (cueLevel IN ('independent', 'minimal', 'moderate', 'maximal')),
    sortIndex INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX trial_targets_by_session ON trial_targets (sessionId, goalId, sortIndex)',
  'CREATE INDEX trial_targets_by_goal ON trial_targets (goalId)',

  `CREATE TABLE draft_sheets (
    id TEXT PRIMARY KEY,
    encryptedData BLOB NOT NULL
  ) STRICT`,

  `CREATE TABLE draft_members (
    id TEXT PRIMARY KEY,
    sheetId TEXT NOT NULL REFERENCES draft_sheets ON DELETE CASCADE,
    clientId TEXT REFERENCES clients ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  `CREATE TRIGGER delete_empty_draft_sheets AFTER DELETE ON clients BEGIN
    DELETE FROM draft_sheets WHERE id NOT IN (SELECT sheetId FROM draft_members);
  END`,

  `CREATE TABLE draft_targets (
    id TEXT PRIMARY KEY,
    memberId TEXT NOT NULL REFERENCES draft_members ON DELETE CASCADE,
    goalId TEXT REFERENCES goals ON DELETE SET NULL,
    sortIndex INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,

  `CREATE TABLE draft_responses (
    id TEXT PRIMARY KEY,
    targetId TEXT NOT NULL REFERENCES draft_targets ON DELETE CASCADE,
    result TEXT NOT NULL CHECK (result IN ('correct', 'incorrect')),
    cueLevel TEXT,
    inputMethod TEXT NOT NULL CHECK (inputMethod IN ('tapped', 'typed')),
    sortIndex INTEGER NOT NULL
  ) STRICT`,

  `CREATE TABLE fluency_samples (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    date INTEGER NOT NULL,
    wordCount INTEGER NOT NULL CHECK (wordCount > 0),
    audioUri TEXT UNIQUE,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX fluency_samples_by_client ON fluency_samples (clientId, date)',

  `CREATE TABLE mlu_samples (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    date INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX mlu_samples_by_client ON mlu_samples (clientId, date)',

  `CREATE TABLE ddk_results (
    id TEXT PRIMARY KEY,
    clientId TEXT REFERENCES clients ON DELETE CASCADE,
    date INTEGER NOT NULL,
    task TEXT NOT NULL CHECK (task IN ('AMR_pa', 'AMR_ta', 'AMR_ka', 'SMR')),
    count INTEGER NOT NULL CHECK (count > 0),
    seconds REAL NOT NULL CHECK (seconds > 0 AND seconds <= 60),
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX ddk_results_by_client ON ddk_results (clientId, date)',

  `CREATE TABLE home_programs (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    encryptedData BLOB NOT NULL
  ) STRICT`,
  'CREATE INDEX home_programs_by_client ON home_programs (clientId, createdAt)',
];

export async function migrateToVersion1(
  transaction: Transaction,
): Promise<void> {
  // nitro-sqlite executes only the first statement of a multi-statement string.
  for (const statement of STATEMENTS) {
    await transaction.execute(statement);
  }
  await transaction.execute('INSERT INTO key_check VALUES (?)', [
    transaction.cipher.encryptJson(true),
  ]);
}
