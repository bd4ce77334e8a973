/** What is stored of each kind of record, in the archive and in a backup alike. */
export const FIELDS = {
  category: [
    'id',
    'name',
    'parentId',
    'depth',
    'sortOrder',
    'createdAt',
    'updatedAt',
  ],
  item: [
    'id',
    'type',
    'title',
    'note',
    'categoryId',
    'createdAt',
    'updatedAt',
    'lastOpenedAt',
  ],
  image: [
    'filePath',
    'thumbPath',
    'width',
    'height',
    'bytes',
    'thumbBytes',
    'thumbStart',
    'overviewPath',
    'overviewBytes',
    'format',
    'quality',
  ],
  part: ['filePath', 'width', 'height', 'bytes'],
  link: ['url', 'domain'],
};

/** Only the stored fields of a record, with null for any that it lacks. */
export const fieldsOf = (kind, record) =>
  Object.fromEntries(FIELDS[kind].map(name => [name, record[name] ?? null]));

// An image's two small files in a part's terms, but with no width or height.
export const thumbnailOf = ({thumbPath, thumbBytes}) => ({
  filePath: thumbPath,
  bytes: thumbBytes,
});

export const overviewOf = ({overviewPath, overviewBytes}) =>
  overviewPath && {filePath: overviewPath, bytes: overviewBytes};

/** An image's parts, its thumbnail, and its overview if it has one. */
export const filesOf = image =>
  image
    ? [...image.parts, thumbnailOf(image), overviewOf(image)].filter(Boolean)
    : [];

export const pathsOf = image => filesOf(image).map(({filePath}) => filePath);

export const sumOf = (records, field) =>
  records.reduce((sum, record) => sum + record[field], 0);

/** An item's `image`, from the rows of its files. */
export const describeImage = ({parts, thumbnail, overview, quality}) => ({
  filePath: parts[0].filePath,
  thumbPath: thumbnail.filePath,
  width: parts[0].width,
  height: sumOf(parts, 'height'),
  bytes: sumOf(parts, 'bytes'),
  thumbBytes: thumbnail.bytes,
  thumbStart: thumbnail.start ?? null,
  overviewPath: overview?.filePath ?? null,
  overviewBytes: overview?.bytes ?? null,
  format: 'webp',
  quality,
  parts: parts.map(part => fieldsOf('part', part)),
});

/** The image with each of `filesOf(image)` replaced by `change(file, index)`. */
export function mapFiles(image, change) {
  const files = filesOf(image).map(change);
  const parts = files.slice(0, image.parts.length);
  const [thumbnail, overview] = files.slice(parts.length);
  return describeImage({
    parts,
    thumbnail: {...thumbnail, start: image.thumbStart},
    overview,
    quality: image.quality,
  });
}
