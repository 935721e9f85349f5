const TABLES = `
CREATE TABLE settings (name TEXT PRIMARY KEY, value_json TEXT NOT NULL) STRICT, WITHOUT ROWID;

CREATE TABLE day_plans (
  date_key TEXT PRIMARY KEY,
  day_number INTEGER NOT NULL,
  pair_id INTEGER NOT NULL,
  completed INTEGER NOT NULL DEFAULT 0,
  session_count INTEGER NOT NULL DEFAULT 0,
  recording_count INTEGER NOT NULL DEFAULT 0,
  recording_bytes INTEGER NOT NULL DEFAULT 0,
  trial_count INTEGER NOT NULL DEFAULT 0,
  correct_trial_count INTEGER NOT NULL DEFAULT 0,
  best_intonation INTEGER,
  best_rate INTEGER,
  best_phrasing INTEGER
) STRICT, WITHOUT ROWID;
CREATE INDEX completed_days ON day_plans (day_number) WHERE completed;
CREATE INDEX recorded_days ON day_plans (date_key, recording_bytes) WHERE recording_bytes > 0;

-- sequence orders the sessions, because the clock behind started_at can move backwards.
CREATE TABLE sessions (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  pair_id INTEGER NOT NULL,
  date_key TEXT NOT NULL REFERENCES day_plans,
  practice_date_key TEXT NOT NULL,
  target_word TEXT,
  started_at TEXT NOT NULL,
  status TEXT NOT NULL,
  intonation INTEGER,
  rate INTEGER,
  phrasing INTEGER,
  sentence_match TEXT,
  tip_code TEXT,
  recognized TEXT NOT NULL DEFAULT 'unchecked',
  recording_path TEXT,
  bytes INTEGER NOT NULL,
  is_protected INTEGER NOT NULL DEFAULT 0,
  is_excluded_from_voice INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX sessions_by_day ON sessions (date_key);
CREATE INDEX readings_by_pair ON sessions (pair_id) WHERE sentence_match = 'same';
CREATE INDEX recordings ON sessions (sequence) WHERE recording_path IS NOT NULL;
CREATE INDEX recordings_by_pair ON sessions (pair_id) WHERE recording_path IS NOT NULL;
CREATE INDEX recordings_by_protection ON sessions (is_protected) WHERE recording_path IS NOT NULL;

-- Rows are only appended and set to NULL, so SQLite never moves one to another page. A move can
-- leave a copy that secure_delete does not overwrite.
CREATE TABLE transcripts (session_sequence INTEGER NOT NULL UNIQUE, transcript TEXT) STRICT;

CREATE TABLE choice_trials (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL,
  session_id TEXT,
  source TEXT NOT NULL,
  pair_id INTEGER NOT NULL,
  date_key TEXT NOT NULL,
  played TEXT NOT NULL,
  chosen TEXT NOT NULL,
  correct INTEGER NOT NULL
) STRICT;
CREATE INDEX choice_trials_by_day ON choice_trials (date_key);

CREATE TABLE listening_records (
  pair_id INTEGER PRIMARY KEY,
  contrast_id TEXT NOT NULL,
  trial_count INTEGER NOT NULL,
  correct_trial_count INTEGER NOT NULL,
  last_trial_date_key TEXT NOT NULL,
  review_stage INTEGER NOT NULL DEFAULT 0,
  review_stage_date_key TEXT
) STRICT;
CREATE INDEX listening_records_by_contrast ON listening_records (contrast_id);

CREATE TABLE practice_dates (
  date_key TEXT PRIMARY KEY,
  streak_start_date_key TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE voice_profile (
  id TEXT PRIMARY KEY,
  embedding_path TEXT NOT NULL,
  created_at TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  source_session_ids_json TEXT NOT NULL
) STRICT;

CREATE TABLE audio_cache (
  key TEXT PRIMARY KEY,
  path TEXT NOT NULL,
  date_key TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  rendition_pair_id INTEGER
) STRICT, WITHOUT ROWID;

CREATE TABLE unreferenced_files (path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE model_asset (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version TEXT NOT NULL,
  path TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  state TEXT NOT NULL,
  progress REAL NOT NULL
) STRICT;

-- AUTOINCREMENT: an id that a request in flight still holds is never given to a new event.
CREATE TABLE statistics_events (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  screen TEXT NOT NULL,
  failure_code TEXT,
  at TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
) STRICT;
`;

/** Keep each day's totals, so that no screen has to aggregate sessions. */
const DAY_TOTAL_TRIGGERS = `
CREATE TRIGGER count_session AFTER INSERT ON sessions BEGIN
  UPDATE day_plans SET
    session_count = session_count + 1,
    recording_count = recording_count + (NEW.recording_path IS NOT NULL),
    recording_bytes = recording_bytes + NEW.bytes
  WHERE date_key = NEW.date_key;
END;

CREATE TRIGGER update_best_scores AFTER INSERT ON sessions WHEN NEW.sentence_match = 'same' BEGIN
  UPDATE day_plans SET
    best_intonation = max(NEW.intonation, ifnull(best_intonation, 0)),
    best_rate = max(NEW.rate, ifnull(best_rate, 0)),
    best_phrasing = max(NEW.phrasing, ifnull(best_phrasing, 0))
  WHERE date_key = NEW.date_key;
END;

CREATE TRIGGER count_trial AFTER INSERT ON choice_trials WHEN NEW.source = 'daily' BEGIN
  UPDATE day_plans SET
    trial_count = trial_count + 1,
    correct_trial_count = correct_trial_count + NEW.correct
  WHERE date_key = NEW.date_key;
END;
`;

/** List a file for deletion in the same transaction that removes the reference to it. */
const FILE_RELEASE_TRIGGERS = `
CREATE TRIGGER release_recording AFTER UPDATE OF recording_path ON sessions
WHEN OLD.recording_path IS NOT NULL AND NEW.recording_path IS NULL BEGIN
  INSERT INTO unreferenced_files VALUES (OLD.recording_path);
  UPDATE transcripts SET transcript = NULL WHERE session_sequence = OLD.sequence;
  UPDATE day_plans SET
    recording_count = recording_count - 1,
    recording_bytes = recording_bytes - OLD.bytes
  WHERE date_key = OLD.date_key;
END;

CREATE TRIGGER release_voice_profile AFTER DELETE ON voice_profile BEGIN
  INSERT INTO unreferenced_files VALUES (OLD.embedding_path);
END;

CREATE TRIGGER release_cached_audio AFTER DELETE ON audio_cache BEGIN
  INSERT INTO unreferenced_files VALUES (OLD.path);
END;
`;

export const INITIAL_SCHEMA = TABLES + DAY_TOTAL_TRIGGERS + FILE_RELEASE_TRIGGERS;
