// The tables. Every archive starts here, so a change goes in a later version.
const TABLES = [
  `CREATE TABLE Category (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    parentId TEXT REFERENCES Category DEFERRABLE INITIALLY DEFERRED,
    depth INTEGER NOT NULL CHECK (depth BETWEEN 0 AND 2),
    sortOrder INTEGER NOT NULL,
    ownCount INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE Item (
    serial INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL CHECK (type IN ('image', 'link')),
    title TEXT NOT NULL,
    titleKey TEXT NOT NULL,
    categoryId TEXT NOT NULL REFERENCES Category,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    lastOpenedAt INTEGER,
    note TEXT NOT NULL,
    searchText TEXT NOT NULL
  )`,
  `CREATE TABLE ImageAsset (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES Item (id) ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    thumbPath TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    thumbBytes INTEGER NOT NULL,
    format TEXT NOT NULL,
    quality INTEGER NOT NULL
  )`,
  `CREATE TABLE LinkData (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES Item (id) ON DELETE CASCADE,
    url TEXT NOT NULL,
    urlKey TEXT NOT NULL,
    domain TEXT NOT NULL
  )`,
];

const INDEXES = [
  'CREATE INDEX Category_parentId ON Category (parentId)',
  // UNIQUE takes nulls as distinct, which would let roots share a name.
  "CREATE UNIQUE INDEX Category_name ON Category (ifnull(parentId, ''), nameKey)",
  'CREATE INDEX Item_categoryId ON Item (categoryId)',
  'CREATE INDEX Item_type ON Item (type)',
  // Two for each list order. Both hold what the list filters on, and the wide
  // one adds the text, so that a search reads straight through it.
  ...['createdAt', 'titleKey'].flatMap(column => [
    `CREATE INDEX Item_${column} ON Item (${column}, serial, type, categoryId)`,
    `CREATE INDEX Item_${column}_search
      ON Item (${column}, serial, type, categoryId, searchText)`,
  ]),
  'CREATE INDEX LinkData_urlKey ON LinkData (urlKey)',
];

// Counting at launch would take longer with every item saved.
const COUNT_IN =
  'UPDATE Category SET ownCount = ownCount + 1 WHERE id = new.categoryId;';
const COUNT_OUT =
  'UPDATE Category SET ownCount = ownCount - 1 WHERE id = old.categoryId;';
const TRIGGERS = [
  `CREATE TRIGGER Item_added AFTER INSERT ON Item BEGIN ${COUNT_IN} END`,
  `CREATE TRIGGER Item_deleted AFTER DELETE ON Item BEGIN ${COUNT_OUT} END`,
  `CREATE TRIGGER Item_moved AFTER UPDATE OF categoryId ON Item
    BEGIN ${COUNT_OUT} ${COUNT_IN} END`,
];

export default [...TABLES, ...INDEXES, ...TRIGGERS];
