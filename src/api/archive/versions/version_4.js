// The words in images, all of which now wait to be read. The keys for search and
// for duplicate links changed too, and every migration derives those again.
export default [
  `CREATE TABLE ImageWords (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES ImageAsset ON DELETE CASCADE,
    files TEXT NOT NULL,
    savedAt INTEGER NOT NULL,
    failures INTEGER NOT NULL DEFAULT 0,
    headline TEXT,
    words TEXT,
    places TEXT
  )`,
  `INSERT INTO ImageWords (itemId, files, savedAt)
    SELECT id, (
      SELECT group_concat(filePath)
      FROM (SELECT filePath FROM ImagePart WHERE itemId = id ORDER BY position)
    ), createdAt
    FROM Item JOIN ImageAsset ON itemId = id ORDER BY serial`,
  `CREATE INDEX ImageWords_waiting ON ImageWords (savedAt)
    WHERE words IS NULL AND failures < 2`,
  `CREATE TRIGGER ImageWords_rewritten AFTER UPDATE OF words ON ImageWords
    WHEN old.words <> '' BEGIN UPDATE Upkeep SET needsWipe = TRUE; END`,
];
