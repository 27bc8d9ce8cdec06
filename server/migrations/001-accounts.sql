-- A BLOB is encrypted, or is a hash or HMAC. An INTEGER time is milliseconds
-- since 1970, and a TEXT time is ISO 8601.

CREATE TABLE installation (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  key_fingerprint BLOB NOT NULL,
  wrapped_key BLOB NOT NULL,
  key_exported_at TEXT,
  backed_up_at TEXT
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  wrapped_key BLOB NOT NULL,
  email_match BLOB NOT NULL UNIQUE,
  password_hash TEXT NOT NULL,
  -- E-mail address, display name and remembered patient.
  profile BLOB NOT NULL,
  created_at TEXT NOT NULL,
  disabled_at TEXT
) STRICT;

CREATE TABLE second_factors (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  secret BLOB NOT NULL,
  -- The time step of the last code accepted. NULL until set-up is confirmed.
  last_step INTEGER
) STRICT;

CREATE TABLE recovery_codes (
  user_id TEXT NOT NULL REFERENCES second_factors ON DELETE CASCADE,
  code_match BLOB NOT NULL,
  PRIMARY KEY (user_id, code_match)
) STRICT, WITHOUT ROWID;

CREATE TABLE devices (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  name BLOB NOT NULL,
  last_seen_at TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;

-- A device is signed in while it has a pair of tokens here.
CREATE TABLE tokens (
  refresh_hash BLOB PRIMARY KEY,
  access_hash BLOB NOT NULL UNIQUE,
  user_id TEXT NOT NULL,
  device_id TEXT NOT NULL,
  -- The number of refreshes since sign-in.
  generation INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('fresh', 'used', 'spent')),
  access_expires_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
) STRICT;
CREATE INDEX tokens_by_device ON tokens (user_id, device_id, generation);

CREATE TABLE email_codes (
  email_match BLOB NOT NULL,
  purpose TEXT NOT NULL,
  code_match BLOB NOT NULL,
  -- What the code unlocks, such as the account to be made.
  payload BLOB NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (email_match, purpose)
) STRICT;

CREATE TABLE attempts (
  subject_match BLOB NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX attempts_by_subject ON attempts (subject_match, expires_at);

CREATE TABLE outgoing_mail (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  message BLOB NOT NULL,
  tries INTEGER NOT NULL DEFAULT 0,
  due_at INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;

-- What each write answered, so that repeating it has no second effect.
CREATE TABLE replies (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  request_match BLOB NOT NULL,
  record_id TEXT,
  -- NULL where the answer is the record as it now stands.
  reply BLOB,
  expires_at INTEGER NOT NULL,
  PRIMARY KEY (user_id, request_match)
) STRICT;
CREATE INDEX replies_by_record ON replies (user_id, record_id);
CREATE INDEX replies_by_expiry ON replies (expires_at);

CREATE TABLE deletions (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT, WITHOUT ROWID;

-- Ids only. Entries outlive their accounts, so nothing here is a foreign key.
CREATE TABLE audit_log (
  id INTEGER PRIMARY KEY,
  at TEXT NOT NULL,
  user_id TEXT NOT NULL,
  device_id TEXT,
  action TEXT NOT NULL,
  record_id TEXT,
  -- An HMAC of this entry and of the link before it.
  link BLOB NOT NULL
) STRICT;
CREATE INDEX audit_log_by_user ON audit_log (user_id, id);

-- An HMAC of the last link, which shows if entries were cut from the end.
CREATE TABLE audit_end (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  seal BLOB NOT NULL
) STRICT;

CREATE TRIGGER audit_log_no_update BEFORE UPDATE ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'The audit log is append-only');
END;

CREATE TRIGGER audit_log_no_delete BEFORE DELETE ON audit_log
BEGIN
  SELECT RAISE(ABORT, 'The audit log is append-only');
END;
