// One index for search in place of two, and a record of erasures.
const INDEXES = [
  'DROP INDEX Item_categoryId',
  'DROP INDEX Item_createdAt_search',
  'DROP INDEX Item_titleKey_search',
  'CREATE INDEX Item_categoryId ON Item (categoryId, type)',
  'CREATE INDEX Item_searchText ON Item (categoryId, type, searchText)',
];

const NOTE_ERASURE = 'BEGIN UPDATE Upkeep SET needsRebuild = TRUE; END';
const UPKEEP = [
  'CREATE TABLE Upkeep (needsRebuild INTEGER NOT NULL)',
  // Version 1 left deleted text in its free pages.
  'INSERT INTO Upkeep VALUES (TRUE)',
  `CREATE TRIGGER Item_erased AFTER DELETE ON Item ${NOTE_ERASURE}`,
  `CREATE TRIGGER Item_rewritten AFTER UPDATE OF title, note ON Item
    WHEN (old.title, old.note) <> (new.title, new.note) ${NOTE_ERASURE}`,
  `CREATE TRIGGER LinkData_rewritten AFTER UPDATE OF url ON LinkData
    WHEN old.url <> new.url ${NOTE_ERASURE}`,
  `CREATE TRIGGER Category_erased AFTER DELETE ON Category ${NOTE_ERASURE}`,
  `CREATE TRIGGER Category_rewritten AFTER UPDATE OF name ON Category
    WHEN old.name <> new.name ${NOTE_ERASURE}`,
];

export default [...INDEXES, ...UPKEEP];
