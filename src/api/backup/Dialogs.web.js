// A download that has started keeps its Blob.
const DOWNLOAD_START_MS = 60000;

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
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = fileName;
    link.click();
    setTimeout(URL.revokeObjectURL, DOWNLOAD_START_MS, link.href);
    return true;
  },
};
