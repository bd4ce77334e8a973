// Names inside the app's private folder. See docs/storage.md.
export const ARCHIVE_FOLDER = 'archive';
export const DATABASE_FILE = 'archive.sqlite';
export const IMAGE_FOLDER = 'images';
export const RESERVE_FILE = 'reserve';
// A journal of 32 pages, which is twice what deleting an item usually takes.
export const RESERVE_BYTES = 32 * 8192;
