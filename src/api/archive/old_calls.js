// The calls of format 2, until their callers have moved.
import {damagedImage} from '../../utils/import_problems';
import {missingFile} from '../../utils/stored_problems';
import Disk from '../disk/Disk';
import {inArchive} from './layout';
import {saveItem} from './saving';

const reshape = ({bytes, width, height, thumbBytes, quality}) => ({
  quality,
  parts: [{bytes, width, height}],
  thumbnail: {bytes: thumbBytes},
});

export default {
  saveItem: ({image, ...input}, options) =>
    saveItem(
      {...input, image: image && (image.parts ? image : reshape(image))},
      options,
    ),
  async saveParts({titles, ...input}, encodePart) {
    const items = [];
    for (const [index, title] of titles.entries()) {
      const image = reshape(await encodePart(index));
      items.push(await saveItem({...input, type: 'image', title, image}));
    }
    return items;
  },
  async locateImage(path) {
    const {file, size} = await Disk.locate(inArchive(path)).catch(cause =>
      Promise.reject(missingFile(cause)),
    );
    if (size === 0) {
      throw damagedImage();
    }
    return {file};
  },
};
