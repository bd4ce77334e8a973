import {download} from '../disk/Disk';
import {fileNames} from './file_names';

// Chromium drops downloads that come faster than ten a second.
const BETWEEN_DOWNLOADS_MS = 150;
// The user cancelled, or the sheet is open already.
const UNANSWERED = ['AbortError', 'InvalidStateError'];

async function downloadAll({files, url, title}) {
  for (const file of files ?? [new File([url], fileNames(title, 'txt')[0])]) {
    download(file, file.name);
    await new Promise(resolve => setTimeout(resolve, BETWEEN_DOWNLOADS_MS));
  }
}

export default {
  async open(contents) {
    const data = {files: contents.files, url: contents.url};
    if (!navigator.canShare?.(data)) {
      return downloadAll(contents);
    }
    // A browser refuses many or large files, and a tap that is seconds old.
    await navigator
      .share(data)
      .catch(error => UNANSWERED.includes(error.name) || downloadAll(contents));
  },
};
