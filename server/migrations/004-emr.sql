-- Each BLOB is sealed with its user's key, except `subject`, which is an HMAC.

CREATE TABLE emr_connections (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- New at each sign-in, so that a late refresh cannot overwrite a later one.
  id TEXT NOT NULL,
  details BLOB NOT NULL,
  -- Null once the connection has expired.
  tokens BLOB
) STRICT;

CREATE TABLE emr_schedules (
  user_id TEXT NOT NULL REFERENCES emr_connections ON DELETE CASCADE,
  starts_at TEXT NOT NULL,
  cached_at TEXT NOT NULL,
  appointments BLOB NOT NULL,
  PRIMARY KEY (user_id, starts_at)
) STRICT;

CREATE TABLE briefs (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  -- The patient, with the appointment or else the day.
  subject BLOB NOT NULL,
  created_at TEXT NOT NULL,
  brief BLOB NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, subject)
) STRICT;

-- The visits whose notes a brief quotes. Deleting one deletes the brief.
CREATE TABLE brief_visits (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  brief_id TEXT NOT NULL,
  PRIMARY KEY (user_id, visit_id, brief_id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id) ON DELETE CASCADE,
  FOREIGN KEY (user_id, brief_id) REFERENCES briefs (user_id, id) ON DELETE CASCADE
) STRICT;

CREATE INDEX brief_visits_by_brief ON brief_visits (user_id, brief_id);

CREATE TRIGGER brief_follows_visit AFTER DELETE ON brief_visits BEGIN
  DELETE FROM briefs WHERE user_id = old.user_id AND id = old.brief_id;
END;

CREATE TABLE emr_syncs (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  -- 1 once a write may have landed. From then on the plan is frozen.
  begun INTEGER NOT NULL,
  plan BLOB NOT NULL,
  PRIMARY KEY (user_id, visit_id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id) ON DELETE CASCADE
) STRICT;

CREATE TABLE addenda (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  id TEXT NOT NULL,
  created_at TEXT NOT NULL,
  addendum BLOB NOT NULL,
  PRIMARY KEY (user_id, visit_id, id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id) ON DELETE CASCADE
) STRICT;
