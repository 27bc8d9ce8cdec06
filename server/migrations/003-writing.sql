CREATE TABLE templates (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  is_default INTEGER NOT NULL,
  -- Its name and sections.
  content BLOB NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
CREATE UNIQUE INDEX one_default_template ON templates (user_id)
  WHERE is_default = 1;

CREATE TABLE phrases (
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  trigger_match BLOB NOT NULL,
  -- Its trigger and body.
  content BLOB NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, trigger_match)
) STRICT;

CREATE TABLE dictations (
  number INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  id TEXT NOT NULL,
  -- The dictation as it reads, and the last edit, which speech is added to.
  content BLOB NOT NULL,
  UNIQUE (user_id, id)
) STRICT;
CREATE INDEX dictations_in_order ON dictations (user_id, number);

-- Each has a row of `recordings`, under the same id.
CREATE TABLE takes (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  dictation_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, id) REFERENCES recordings ON DELETE CASCADE,
  FOREIGN KEY (user_id, dictation_id) REFERENCES dictations (user_id, id)
    ON DELETE CASCADE
) STRICT;
CREATE INDEX takes_by_dictation ON takes (user_id, dictation_id, position);

CREATE TABLE documents (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  content BLOB NOT NULL,
  PRIMARY KEY (user_id, visit_id, kind),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT;

-- The ticked items of a visit's To do list.
CREATE TABLE todo_ticks (
  user_id TEXT NOT NULL,
  visit_id TEXT NOT NULL,
  todo_id TEXT NOT NULL,
  PRIMARY KEY (user_id, visit_id, todo_id),
  FOREIGN KEY (user_id, visit_id) REFERENCES visits (user_id, id)
    ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
