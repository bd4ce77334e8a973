import {photoAccessDenied} from '../../utils/import_problems';
import Originals from './Originals';

const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,.heic,.heif';
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    // Unlike click(), this throws when the browser refuses.
    input.showPicker();
  });

export default {
  async pickImage() {
    const file = await chooseFile().catch(cause => {
      throw photoAccessDenied(cause);
    });
    return file ? Originals.hold(file) : null;
  },
};
