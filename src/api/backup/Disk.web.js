import {ARCHIVE_FOLDER, IMAGE_FOLDER} from '../archive/layout';

export async function openImageFolder() {
  const root = await navigator.storage.getDirectory();
  const archive = await root.getDirectoryHandle(ARCHIVE_FOLDER);
  return archive.getDirectoryHandle(IMAGE_FOLDER);
}

export default {
  async freeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },

  async listImages() {
    const handles = await Array.fromAsync((await openImageFolder()).values());
    const files = await Promise.all(handles.map(handle => handle.getFile()));
    return new Map(
      files.map(file => [
        `${IMAGE_FOLDER}/${file.name}`,
        {size: file.size, source: file},
      ]),
    );
  },

  // Nothing is staged: a zip is a Blob, which goes with the page.
  async clearStaging() {},
  async prepareStaging() {},
};
