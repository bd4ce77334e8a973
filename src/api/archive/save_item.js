import uuid from 'react-native-uuid';
import {checkItem} from '../../utils/item_rules';
import {parseLink} from '../../utils/links';
import {Problem} from '../../utils/problem';

import {transact} from './connection';
import {assertCategory} from './categories';
import {toProblem} from './failures';
import {describeImage, removeFiles, writeFiles} from './image_files';
import {getItem, pathsOf, putItem} from './items';

function assertSavable(input, stored) {
  const [field, message] = Object.entries(checkItem(input))[0] ?? [];
  if (field) {
    throw new Problem('invalid', message, {field});
  }
  if (input.id && stored?.type !== input.type) {
    throw new Problem('invalid', 'This item no longer exists');
  }
  if (input.type === 'image' && !input.image && !stored) {
    throw new Problem('invalid', 'There is no image to save');
  }
}

function recordOf({type, title, note = '', categoryId, url, image}, stored) {
  const now = Date.now();
  return {
    id: stored?.id ?? uuid.v4(),
    type,
    title: title.trim(),
    note,
    categoryId,
    createdAt: stored?.createdAt ?? now,
    updatedAt: now,
    link: type === 'link' ? parseLink(url) : null,
    asset: type === 'image' && image ? describeImage(image) : null,
  };
}

/**
 * New files, then the rows, then the old files go. Wherever this stops, every
 * row has its files. It is all one turn, so a sweep never sees it half done.
 */
export async function saveItem(sql, input) {
  const stored = input.id ? await getItem(sql, input.id) : null;
  assertSavable(input, stored);
  await assertCategory(sql, input.categoryId);
  const record = recordOf(input, stored);
  const {asset} = record;

  try {
    if (asset) {
      await writeFiles(asset, input.image);
    }
    const item = await transact(async () => {
      await putItem(sql, record);
      return getItem(sql, record.id);
    });
    await removeFiles(asset ? pathsOf(stored?.image) : []);
    return item;
  } catch (error) {
    // Removing the files frees space, which would hide a full disk.
    const problem = await toProblem(error);
    await removeFiles(pathsOf(asset));
    throw problem;
  }
}
