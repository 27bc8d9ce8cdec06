export type SourceKind =
  'icd-order' | 'icd-index' | 'icd-tabular' | 'lay-terms' | 'rxnorm' | 'cpt';

/** One imported file. Each edition of the ICD-10-CM order file is kept. */
export interface Source {
  id: number;
  kind: SourceKind;
  edition: string;
  /** Both are empty for a source that serves every date. */
  validFrom: string;
  validTo: string;
  entries: number;
  importedAt: string;
}

export const SCHEMA_VERSION = 1;

export const SCHEMA = `
  CREATE TABLE sources (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    kind TEXT NOT NULL,
    edition TEXT NOT NULL,
    valid_from TEXT NOT NULL,
    valid_to TEXT NOT NULL,
    entries INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    imported_at TEXT NOT NULL,
    UNIQUE (kind, valid_from)
  ) STRICT;

  -- An RxNorm concept also has its term type and its ingredients' codes.
  CREATE TABLE codes (
    source INTEGER NOT NULL,
    code TEXT NOT NULL,
    label TEXT NOT NULL,
    type TEXT,
    parts TEXT,
    PRIMARY KEY (source, code)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX drugs_by_parts ON codes (parts) WHERE parts IS NOT NULL;
  CREATE INDEX drugs_by_name ON codes (label COLLATE NOCASE) WHERE parts IS NOT NULL;

  -- A name for a diagnosis, filed under the rarest of its words.
  CREATE TABLE terms (
    word TEXT NOT NULL,
    phrase TEXT NOT NULL,
    code TEXT NOT NULL,
    source INTEGER NOT NULL,
    PRIMARY KEY (word, phrase, code, source)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE exclusions (
    code TEXT NOT NULL,
    excluded TEXT NOT NULL,
    source INTEGER NOT NULL,
    PRIMARY KEY (code, excluded, source)
  ) STRICT, WITHOUT ROWID;

  CREATE VIRTUAL TABLE search USING fts5 (label, code UNINDEXED, source UNINDEXED);

  PRAGMA user_version = ${SCHEMA_VERSION};
`;
