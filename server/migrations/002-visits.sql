-- The audio of a visit or a dictation, under that record's id.
CREATE TABLE recordings (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  mode TEXT NOT NULL CHECK (mode IN ('visit', 'dictation')),
  state TEXT NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'finishing', 'heard', 'failed')),
  -- There may be something for a speech step to read.
  due INTEGER NOT NULL DEFAULT 0,
  cursor_segment INTEGER NOT NULL DEFAULT 0,
  cursor_byte INTEGER NOT NULL DEFAULT 0,
  -- JSON: the ranges of a step that has yet to read them to their end.
  unfinished_plan TEXT,
  checkpoint_file TEXT,
  audio_seconds REAL NOT NULL DEFAULT 0,
  speech_seconds REAL NOT NULL DEFAULT 0,
  error BLOB,
  PRIMARY KEY (user_id, id)
) STRICT;
CREATE INDEX recordings_due ON recordings (due) WHERE due = 1;
CREATE INDEX recordings_with_file ON recordings (checkpoint_file)
  WHERE checkpoint_file IS NOT NULL;

CREATE TABLE segments (
  user_id TEXT NOT NULL,
  recording_id TEXT NOT NULL,
  segment INTEGER NOT NULL,
  format TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  bytes_before INTEGER,
  after_call INTEGER NOT NULL,
  PRIMARY KEY (user_id, recording_id, segment),
  FOREIGN KEY (user_id, recording_id) REFERENCES recordings ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE chunks (
  user_id TEXT NOT NULL,
  recording_id TEXT NOT NULL,
  segment INTEGER NOT NULL,
  start_byte INTEGER NOT NULL,
  end_byte INTEGER NOT NULL,
  bytes_match BLOB NOT NULL,
  -- NULL once it is transcribed.
  file TEXT,
  PRIMARY KEY (user_id, recording_id, segment, end_byte, start_byte),
  FOREIGN KEY (user_id, recording_id) REFERENCES recordings ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX chunks_with_file
  ON chunks (user_id, recording_id, segment, end_byte, file)
  WHERE file IS NOT NULL;

-- Audio files that no row needs any more. The triggers below enter them in the
-- same transaction, however the row went, and they are unlinked after it.
CREATE TABLE spent_files (file TEXT NOT NULL) STRICT;

CREATE TRIGGER chunk_deleted AFTER DELETE ON chunks
WHEN old.file IS NOT NULL
BEGIN INSERT INTO spent_files VALUES (old.file); END;

CREATE TRIGGER chunk_transcribed AFTER UPDATE OF file ON chunks
WHEN old.file IS NOT NULL
BEGIN INSERT INTO spent_files VALUES (old.file); END;

CREATE TRIGGER recording_deleted AFTER DELETE ON recordings
WHEN old.checkpoint_file IS NOT NULL
BEGIN INSERT INTO spent_files VALUES (old.checkpoint_file); END;

CREATE TRIGGER checkpoint_replaced AFTER UPDATE OF checkpoint_file ON recordings
WHEN old.checkpoint_file IS NOT NULL
BEGIN INSERT INTO spent_files VALUES (old.checkpoint_file); END;

CREATE TABLE utterances (
  user_id TEXT NOT NULL,
  recording_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  utterance BLOB NOT NULL,
  PRIMARY KEY (user_id, recording_id, position),
  FOREIGN KEY (user_id, recording_id) REFERENCES recordings ON DELETE CASCADE
) STRICT, WITHOUT ROWID;

CREATE TABLE visits (
  number INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  device_id TEXT NOT NULL,
  status TEXT NOT NULL,
  -- The patient and the appointment.
  subject BLOB NOT NULL,
  patient_match BLOB NOT NULL,
  template_id TEXT NOT NULL,
  duration_sec INTEGER NOT NULL DEFAULT 0,
  consent_at TEXT NOT NULL,
  -- With the device's UTC offset.
  started_at TEXT NOT NULL,
  started_ms INTEGER NOT NULL,
  finalised_at TEXT,
  synced_at TEXT,
  error BLOB,
  to_check INTEGER NOT NULL DEFAULT 0,
  UNIQUE (user_id, id)
) STRICT;
CREATE INDEX visits_by_time ON visits (user_id, started_ms);
CREATE INDEX visits_by_status ON visits (user_id, status, started_ms);
CREATE INDEX visits_by_patient ON visits (user_id, patient_match, started_ms);

-- Where the work on a visit's note stands.
CREATE TABLE drafting (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  due TEXT CHECK (due IN ('findings', 'draft')),
  -- Rises with each change that voids a step which is under way.
  edition INTEGER NOT NULL DEFAULT 0,
  checkpoint BLOB,
  -- Set while Regenerate runs.
  regenerate_template_id TEXT,
  history_due INTEGER NOT NULL DEFAULT 1,
  history BLOB,
  PRIMARY KEY (user_id, visit_id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT;
CREATE INDEX drafting_due ON drafting (due) WHERE due IS NOT NULL;
CREATE INDEX drafting_history_due ON drafting (history_due)
  WHERE history_due = 1;

-- The findings of each stretch of talk.
CREATE TABLE readings (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  -- The first line after the stretch.
  next_line INTEGER NOT NULL,
  -- Kept in case the stretch turns out not to have changed.
  dropped INTEGER NOT NULL,
  reading BLOB NOT NULL,
  PRIMARY KEY (user_id, visit_id, next_line),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT;

CREATE TABLE notes (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  -- The note, its codes and its insights.
  content BLOB NOT NULL,
  before_regenerate BLOB,
  PRIMARY KEY (user_id, visit_id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT;

CREATE TABLE note_versions (
  id INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  cause TEXT NOT NULL CHECK (cause IN ('generated', 'finalised')),
  created_at TEXT NOT NULL,
  content BLOB NOT NULL,
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT;
CREATE INDEX note_versions_by_visit ON note_versions (user_id, visit_id);

CREATE TRIGGER note_versions_no_update BEFORE UPDATE ON note_versions
BEGIN
  SELECT RAISE(ABORT, 'A version of a note never changes');
END;
