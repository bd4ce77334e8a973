// The rules of the category tree, over a flat array of categories. The screens
// use them to explain, and the repository to enforce. A root's parent is null.
import {fold, lengthOf, lengthRefusal} from './text';

const MAX_DEPTH = 2;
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

/** Why a category cannot have this name here. A new one has no `id`. */
export function nameRefusal(categories, {id, name, parentId}) {
  const trimmed = name.trim();
  if (!trimmed) {
    return 'Enter a name';
  }
  const key = fold(trimmed);
  const twin = childrenOf(categories, parentId).find(
    sibling => sibling.id !== id && fold(sibling.name) === key,
  );
  return twin
    ? `There is already a category named “${twin.name}” here`
    : lengthRefusal('A name', trimmed, MAX_NAME_LENGTH);
}

/** Why `parentId` cannot take a new sub-category. */
export const nestingRefusal = (categories, parentId) =>
  depthUnder(categories, parentId) > MAX_DEPTH ? TOO_DEEP : null;

/** Why `parentId` cannot take the category and everything under it. */
export function moveRefusal(categories, id, parentId) {
  const subtree = subtreeOf(categories, id);
  if (findIn(subtree, parentId)) {
    return parentId === id
      ? 'A category cannot move into itself'
      : 'A category cannot move into its own sub-category';
  }
  const [moved] = subtree;
  const height = Math.max(...subtree.map(({depth}) => depth)) - moved.depth;
  return depthUnder(categories, parentId) + height > MAX_DEPTH
    ? TOO_DEEP
    : nameRefusal(categories, {...moved, parentId});
}

function numbered(name, number) {
  const suffix = ` (${number})`;
  const room = MAX_NAME_LENGTH - lengthOf(suffix);
  return [...name.normalize('NFC')].slice(0, room).join('') + suffix;
}

/**
 * The sub-categories that move up when a category is dissolved, as
 * {id, oldName, name}. One that clashes with a new sibling gets a number.
 */
export function planDissolve(categories, id) {
  const keysOf = list => list.map(({name}) => fold(name));
  const promoted = childrenOf(categories, id);
  const siblingKeys = keysOf(
    childrenOf(categories, findIn(categories, id).parentId).filter(
      sibling => sibling.id !== id,
    ),
  );
  const taken = new Set([...siblingKeys, ...keysOf(promoted)]);

  function claimNumbered(name) {
    let number = 2;
    while (taken.has(fold(numbered(name, number)))) {
      number++;
    }
    taken.add(fold(numbered(name, number)));
    return numbered(name, number);
  }

  return promoted.map(child => ({
    id: child.id,
    oldName: child.name,
    name: siblingKeys.includes(fold(child.name))
      ? claimNumbered(child.name)
      : child.name,
  }));
}
