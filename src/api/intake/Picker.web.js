import {photoAccessDenied} from '../../utils/import_problems';

export const sourceOf = file => ({name: file.name, load: () => file});

export default {
  choose: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.accept = 'image/*,.heic,.heif';
      input.onchange = input.oncancel = () =>
        resolve([...input.files].map(sourceOf));
      // Unlike click(), this throws when the browser refuses.
      input.showPicker();
    }).catch(cause => {
      throw photoAccessDenied(cause);
    }),
};
