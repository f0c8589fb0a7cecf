export const presetsMigration: readonly string[] = [
  `CREATE TABLE presets (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    recipe TEXT NOT NULL,
    pack TEXT,
    favorite INTEGER NOT NULL,
    starredAt INTEGER NOT NULL,
    revision TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  )`,
  // Outlives the preset's row, or the next Restore would bring the preset back.
  `CREATE TABLE deletedPresets (id TEXT PRIMARY KEY, revision TEXT NOT NULL)`,
  // Counted with each change, so that a backup that is owed is still owed after a crash.
  `CREATE TABLE presetChanges (count INTEGER NOT NULL)`,
  `INSERT INTO presetChanges (count) VALUES (0)`,
  `CREATE TABLE clipboard (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    recipe TEXT NOT NULL,
    copiedAt INTEGER NOT NULL
  )`,
];
