export const editsMigration: readonly string[] = [
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE edits (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    photoHash TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    hasAlpha INTEGER NOT NULL,
    assetId TEXT,
    installId TEXT NOT NULL,
    seriesId TEXT,
    position INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    shape REAL NOT NULL,
    revision INTEGER NOT NULL,
    thumbnail TEXT,
    thumbnailRevision INTEGER,
    deletedAt INTEGER
  ) STRICT`,

  // Apart from the edits, so that listing those reads none of these pages.
  `CREATE TABLE recipes (
    editId TEXT PRIMARY KEY,
    recipe TEXT NOT NULL
  ) STRICT`,

  `CREATE TABLE lastBatch (
    label TEXT NOT NULL,
    expiresAt INTEGER NOT NULL
  ) STRICT`,

  // Both recipes are null for an edit that the batch deleted.
  `CREATE TABLE batchSteps (
    editId TEXT PRIMARY KEY,
    recipeBefore TEXT,
    recipeAfter TEXT
  ) STRICT`,
];
