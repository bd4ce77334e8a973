// The rules of the category tree, over a flat array of categories. The screens
// use them to explain, and the repository to enforce. A root's parent is null.
import {quoted} from './isolate';
import {isBlank, lengthRefusal, nameKey, withSuffix} from './text';

export const MAX_DEPTH = 2;
const MAX_NAME_LENGTH = 60;

const TOO_DEEP = `Categories nest at most ${MAX_DEPTH + 1} levels deep`;

export const childrenOf = (categories, parentId) =>
  categories
    .filter(category => category.parentId === parentId)
    .sort((a, b) => a.sortOrder - b.sortOrder);

const findIn = (categories, id) =>
  categories.find(category => category.id === id);

/** Everything under `parentId` in tree order; `count` includes descendants. */
export const flattenTree = (categories, parentId = null) =>
  childrenOf(categories, parentId).flatMap(category => {
    const below = flattenTree(categories, category.id);
    const count = below.reduce(
      (sum, {ownCount}) => sum + ownCount,
      category.ownCount,
    );
    return [{...category, count}, ...below];
  });

/** From the root down to the category. Empty for null or an unknown id. */
export function pathOf(categories, id) {
  const category = findIn(categories, id);
  return category ? [...pathOf(categories, category.parentId), category] : [];
}

/** The category, then its descendants in tree order. */
export function subtreeOf(categories, id) {
  const withDescendants = category => [
    category,
    ...childrenOf(categories, category.id).flatMap(withDescendants),
  ];
  const top = findIn(categories, id);
  return top ? withDescendants(top) : [];
}

/** The depth that a child of `parentId` has. */
export const depthUnder = (categories, parentId) =>
  pathOf(categories, parentId).length;

function clashRefusal(categories, {id, name, parentId}) {
  const key = nameKey(name);
  const twin = childrenOf(categories, parentId).find(
    sibling => sibling.id !== id && nameKey(sibling.name) === key,
  );
  return twin
    ? `There is already a category named ${quoted(twin.name)} here`
    : null;
}

/** What no release would have stored. The first took an invisible name. */
export const storedNameRefusal = name =>
  name.trim() ? lengthRefusal('A name', name, MAX_NAME_LENGTH) : 'Enter a name';

/** Why a category cannot have this name here. A new one has no `id`. */
export const nameRefusal = (categories, category) =>
  storedNameRefusal(isBlank(category.name) ? '' : category.name.trim()) ??
  clashRefusal(categories, category);

/** Why `parentId` cannot take a new sub-category. */
export const nestingRefusal = (categories, parentId) =>
  depthUnder(categories, parentId) > MAX_DEPTH ? TOO_DEEP : null;

/** Why `parentId` cannot take the category and everything under it. */
export function moveRefusal(categories, id, parentId) {
  const subtree = subtreeOf(categories, id);
  if (subtree.length === 0) {
    return 'That category no longer exists';
  }
  if (findIn(subtree, parentId)) {
    return parentId === id
      ? 'A category cannot move into itself'
      : 'A category cannot move into its own sub-category';
  }
  const [moved] = subtree;
  const height = Math.max(...subtree.map(({depth}) => depth)) - moved.depth;
  return depthUnder(categories, parentId) + height > MAX_DEPTH
    ? TOO_DEEP
    : clashRefusal(categories, {...moved, parentId});
}

/** `name`, or else the first of "name (2)", "name (3)"… whose key is not taken. */
export function freeName(name, takenKeys) {
  let free = name;
  for (let number = 2; takenKeys.has(nameKey(free)); number++) {
    free = withSuffix(name, number, MAX_NAME_LENGTH);
  }
  return free;
}

/**
 * The sub-categories that move up when a category is dissolved, as
 * {id, oldName, name}. One that clashes with a new sibling gets a number.
 */
export function planDissolve(categories, id) {
  const keysOf = list => list.map(({name}) => nameKey(name));
  const promoted = childrenOf(categories, id);
  const siblingKeys = keysOf(
    childrenOf(categories, findIn(categories, id)?.parentId).filter(
      sibling => sibling.id !== id,
    ),
  );
  const taken = new Set([...siblingKeys, ...keysOf(promoted)]);

  return promoted.map(({id: childId, name: oldName}) => {
    const name = siblingKeys.includes(nameKey(oldName))
      ? freeName(oldName, taken)
      : oldName;
    taken.add(nameKey(name));
    return {id: childId, oldName, name};
  });
}
