import {Problem} from '../../utils/problem';
import {ARCHIVE_FOLDER, IMAGE_FOLDER} from './layout';

let images;

const nameOf = path => path.slice(`${IMAGE_FOLDER}/`.length);

async function getFile(path) {
  const handle = await images.getFileHandle(nameOf(path));
  return handle.getFile();
}

export default {
  async prepare() {
    if (!isSecureContext) {
      const message =
        'A browser stores files only for pages on https or localhost. Open the app from such an address.';
      throw new Problem('storage', message);
    }
    // Asks the browser not to evict the archive. Its answer may be a long wait.
    navigator.storage.persist();
    const create = {create: true};
    const root = await navigator.storage.getDirectory();
    const archive = await root.getDirectoryHandle(ARCHIVE_FOLDER, create);
    images = await archive.getDirectoryHandle(IMAGE_FOLDER, create);
  },

  async write(path, bytes) {
    const handle = await images.getFileHandle(nameOf(path), {create: true});
    // Piping closes the file, or aborts it on failure so that it can be removed.
    await new Blob([bytes]).stream().pipeTo(await handle.createWritable());
  },

  async locate(path) {
    const file = await getFile(path);
    return {file, size: file.size};
  },

  remove: path => images.removeEntry(nameOf(path)),

  async listImages() {
    const names = await Array.fromAsync(images.keys());
    return names.map(name => `${IMAGE_FOLDER}/${name}`);
  },

  async openImageUri(path) {
    const uri = URL.createObjectURL(await getFile(path));
    return {uri, release: () => URL.revokeObjectURL(uri)};
  },

  isNotFound: error => error.name === 'NotFoundError',

  /** Chromium reports a full quota under each of these names. */
  isDiskFull: async error =>
    /QuotaExceededError|AbortError|SQLITE_(FULL|IOERR)/.test(String(error)),
};
