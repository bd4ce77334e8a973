// Two sound trees can merge into one that is too deep, loops, or repeats a name.
import {freeName, MAX_DEPTH} from '../../../utils/category_tree';
import {nameKey} from '../../../utils/text';

/** A category's ancestors, nearest first, up to one more than it may have. */
function ancestorsOf({parentId}, tree, limit = MAX_DEPTH + 1) {
  const parent = limit > 0 && tree.get(parentId);
  return parent ? [parent, ...ancestorsOf(parent, tree, limit - 1)] : [];
}

/** Undoes a move that nests too deep, and lifts a new category that does. */
function limitDepth(tree, mine) {
  const unmovable = new Set();
  const isMoved = ({id, parentId}) =>
    mine.has(id) && mine.get(id).parentId !== parentId;
  const findTooDeep = () =>
    [...tree.values()].find(each => ancestorsOf(each, tree).length > MAX_DEPTH);

  for (let deep = findTooDeep(); deep; deep = findTooDeep()) {
    const ancestors = ancestorsOf(deep, tree, MAX_DEPTH);
    const moved = [deep, ...ancestors].find(isMoved);
    if (moved) {
      unmovable.add(moved.id);
      tree.set(moved.id, mine.get(moved.id));
    } else {
      tree.set(deep.id, {...deep, parentId: ancestors[0].parentId});
    }
  }
  return unmovable;
}

/**
 * The `tree` of my categories after `changes`, which are new or newer ones. One
 * that is unchanged is the same object. Also gives the ids of those that proved
 * `unmovable`, and those whose name or parent was `adjusted` to fit.
 */
export function arrange(here, changes) {
  const mine = new Map(here.map(each => [each.id, each]));
  const tree = new Map([...here, ...changes].map(each => [each.id, each]));
  const unmovable = limitDepth(tree, mine);

  const all = [...tree.values()];
  const hasStayed = ({id, parentId}) => mine.get(id)?.parentId === parentId;
  const placed = all.filter(each => each === mine.get(each.id));
  for (const category of all.filter(each => each !== mine.get(each.id))) {
    const isSibling = ({parentId}) => parentId === category.parentId;
    const names = placed.filter(isSibling).map(({name}) => nameKey(name));
    const orders = [...here, ...placed]
      .filter(isSibling)
      .map(each => each.sortOrder + 1);
    placed.push({
      ...category,
      name: freeName(category.name, new Set(names)),
      sortOrder: hasStayed(category)
        ? mine.get(category.id).sortOrder
        : Math.max(category.sortOrder, ...orders),
    });
  }

  const withDepth = category => {
    const depth = ancestorsOf(category, tree).length;
    return depth === category.depth ? category : {...category, depth};
  };
  const wanted = new Map(changes.map(each => [each.id, each]));
  const adjusted = placed
    .filter(({id}) => wanted.has(id) && !unmovable.has(id))
    .filter(
      ({id, name, parentId}) =>
        name !== wanted.get(id).name || parentId !== wanted.get(id).parentId,
    );
  return {tree: placed.map(withDepth), unmovable, adjusted};
}
