// Names inside the app's private folder. See docs/storage.md.
export const ARCHIVE_FOLDER = 'archive';
export const DATABASE_FILE = 'archive.sqlite';
export const IMAGE_FOLDER = 'images';
