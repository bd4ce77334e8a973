// What a restore adds to an archive. Pure: it reads and changes nothing.
import uuid from 'react-native-uuid';
import {
  childrenOf,
  depthUnder,
  nestingRefusal,
} from '../../utils/category_tree';
import {nameKey} from '../../utils/text';
import {IMAGE_FOLDER} from '../archive/layout';
import {fieldsOf} from './format';

const OWN_NAME = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}(\.thumb)?\.webp$/;

/**
 * A category is the one here with its id, or else its namesake under the same
 * parent. `homes` gives the id here for each id in the backup.
 */
function mergeCategories(backedUp, here) {
  const tree = [...here];
  const ids = new Set(here.map(({id}) => id));
  const placeKey = (parentId, name) => `${parentId}/${nameKey(name)}`;
  const namesakes = new Map(
    here.map(({id, parentId, name}) => [placeKey(parentId, name), id]),
  );

  function add(category, parentId) {
    const last = childrenOf(tree, parentId).pop();
    tree.push({
      ...category,
      parentId,
      depth: depthUnder(tree, parentId),
      sortOrder: Math.max(category.sortOrder, last ? last.sortOrder + 1 : 0),
    });
    namesakes.set(placeKey(parentId, category.name), category.id);
    return category.id;
  }

  function homeOf(category, parentId) {
    if (ids.has(category.id)) {
      return category.id;
    }
    // Its parent has since moved to the last level, and so takes its items.
    if (nestingRefusal(tree, parentId)) {
      return parentId;
    }
    const namesake = namesakes.get(placeKey(parentId, category.name));
    return namesake ?? add(category, parentId);
  }

  const homes = new Map([[null, null]]);
  [...backedUp]
    .sort((a, b) => a.depth - b.depth || a.sortOrder - b.sortOrder)
    .forEach(each =>
      homes.set(each.id, homeOf(each, homes.get(each.parentId))),
    );
  return {categories: tree.slice(here.length), homes};
}

/** A file keeps its name only if the app could have given it, and it is free. */
function createNamer(isTaken) {
  const given = new Set();
  return (name, ending) => {
    const kept = `${IMAGE_FOLDER}/${name}`;
    const isFree = OWN_NAME.test(name) && !isTaken(kept) && !given.has(kept);
    given.add(kept);
    return isFree ? kept : `${IMAGE_FOLDER}/${uuid.v4()}${ending}`;
  };
}

/**
 * `here` is `{categories, itemIds, isTaken(path)}`. Gives the rows to add, the
 * `files` to unpack as `{entry, path}`, and `settings` if they are to be taken.
 */
export function planMerge(backup, here) {
  const {categories, homes} = mergeCategories(
    backup.categories,
    here.categories,
  );
  const pathFor = createNamer(here.isTaken);
  const files = [];
  const missingTitles = [];

  function placeImage({title, image, entries: {file, thumb}}) {
    const filePath = pathFor(image.filePath, '.webp');
    const thumbPath = pathFor(image.thumbPath, '.thumb.webp');
    files.push({entry: file, path: filePath}, {entry: thumb, path: thumbPath});
    if (!file) {
      missingTitles.push(title);
    }
    return {...image, filePath, thumbPath, thumbBytes: thumb?.size ?? 0};
  }

  const items = backup.items
    .filter(({id}) => !here.itemIds.has(id))
    .map(item => ({
      ...fieldsOf('item', item),
      categoryId: homes.get(item.categoryId),
      image: item.image && placeImage(item),
      link: item.link,
    }));

  const defaultCategoryId =
    homes.get(backup.settings.defaultCategoryId) ?? null;
  return {
    categories,
    items,
    files: files.filter(({entry}) => entry),
    missingTitles,
    settings:
      here.itemIds.size === 0 ? {...backup.settings, defaultCategoryId} : null,
  };
}
