// An image's parts, what a restore has to remember, and fewer erasures: text
// that is only added to has lost nothing.
const notingErasure = (table, ...columns) => [
  `DROP TRIGGER ${table}_rewritten`,
  `CREATE TRIGGER ${table}_rewritten AFTER UPDATE OF ${columns} ON ${table}
    WHEN ${columns.map(name => `NOT instr(new.${name}, old.${name})`).join(' OR ')}
    BEGIN UPDATE Upkeep SET needsWipe = TRUE; END`,
];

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

  'ALTER TABLE Upkeep RENAME COLUMN needsRebuild TO needsWipe',
  ...notingErasure('Item', 'title', 'note'),
  ...notingErasure('LinkData', 'url'),
  ...notingErasure('Category', 'name'),
];
