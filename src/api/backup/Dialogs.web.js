import {download} from '../disk/Disk';

export default {
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.zip';
      input.onchange = input.oncancel = () => resolve(input.files[0] ?? null);
      input.showPicker();
    }),

  async releaseFile() {},

  async saveZip(blob, fileName) {
    download(blob, fileName);
    return true;
  },
};
