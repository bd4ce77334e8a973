// An image's parts, and what a restore has to remember.
export default [
  `CREATE TABLE ImagePart (
    itemId TEXT NOT NULL REFERENCES ImageAsset ON DELETE CASCADE,
    position INTEGER NOT NULL,
    filePath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (itemId, position)
  ) WITHOUT ROWID`,
  `INSERT INTO ImagePart
    SELECT itemId, 0, filePath, width, height, bytes FROM ImageAsset`,
  'ALTER TABLE ImageAsset ADD COLUMN thumbStart INTEGER',
  'ALTER TABLE ImageAsset ADD COLUMN overviewPath TEXT',
  'ALTER TABLE ImageAsset ADD COLUMN overviewBytes INTEGER',

  `CREATE TABLE CategoryAlias (
    id TEXT PRIMARY KEY NOT NULL,
    categoryId TEXT NOT NULL REFERENCES Category ON DELETE CASCADE
  )`,
  'ALTER TABLE Upkeep ADD COLUMN restoredSettings TEXT',
];
