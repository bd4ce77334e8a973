// Where a backup's categories are here, and which to add. Mine never change.
import {childrenOf, freeName, MAX_DEPTH} from '../../../utils/category_tree';
import {nameKey} from '../../../utils/text';

const ROOT = {id: null, depth: -1};

/** Mine for each of theirs that it is, or that it was once merged with. */
function findKnown(backedUp, here) {
  const byId = new Map([
    ...here.flatMap(mine => mine.aliases.map(alias => [alias, mine])),
    ...here.map(mine => [mine.id, mine]),
  ]);
  return new Map(
    backedUp.flatMap(({id, aliases}) => {
      const known = [id, ...aliases].find(each => byId.has(each));
      return known ? [[id, byId.get(known)]] : [];
    }),
  );
}

/**
 * The ids of those that absent items need, and of those that are empty in the
 * backup. One that only holds items which are filed elsewhere here is nothing new.
 */
function findNeeded({categories, items}, absent, known) {
  const parentIds = new Map(categories.map(({id, parentId}) => [id, parentId]));
  const inUse = new Set([
    ...parentIds.values(),
    ...items.map(item => item.categoryId),
  ]);
  const needed = new Set([
    ...absent.map(({theirs}) => theirs.categoryId),
    ...[...parentIds.keys()].filter(id => !inUse.has(id)),
  ]);
  // A set's loop also reaches what is added to it.
  needed.forEach(id => id && !known.has(id) && needed.add(parentIds.get(id)));
  return needed;
}

/**
 * The `categories` and `aliases` to add, and `homes`, which gives the category
 * here for an id in the backup. Two of one name under one parent become one.
 */
export function mergeCategories(backup, here, absent) {
  const homes = findKnown(backup.categories, here);
  const needed = findNeeded(backup, absent, homes);
  const unclaimed = new Set(here);
  homes.forEach(mine => unclaimed.delete(mine));
  const [categories, aliases] = [[], []];

  const parentsFirst = backup.categories
    .filter(({id}) => !homes.has(id))
    .sort((a, b) => a.depth - b.depth || a.sortOrder - b.sortOrder);
  for (const theirs of parentsFirst) {
    const parent = theirs.parentId ? homes.get(theirs.parentId) : ROOT;
    if (!parent) {
      continue;
    }
    // Under a parent that is now on the last level, it goes beside that parent.
    const parentId = parent.depth < MAX_DEPTH ? parent.id : parent.parentId;
    const siblings = childrenOf([...here, ...categories], parentId);
    const keys = siblings.map(({name}) => nameKey(name));
    const namesake = siblings[keys.indexOf(nameKey(theirs.name))];
    if (unclaimed.delete(namesake)) {
      homes.set(theirs.id, namesake);
      aliases.push({id: theirs.id, categoryId: namesake.id});
    } else if (needed.has(theirs.id)) {
      const added = {
        ...theirs,
        name: freeName(theirs.name, new Set(keys)),
        parentId,
        depth: Math.min(parent.depth + 1, MAX_DEPTH),
        sortOrder: Math.max(
          theirs.sortOrder,
          (siblings.at(-1)?.sortOrder ?? -1) + 1,
        ),
      };
      homes.set(added.id, added);
      categories.push(added);
      aliases.push(...added.aliases.map(id => ({id, categoryId: added.id})));
    }
  }
  return {categories, aliases, homes};
}
