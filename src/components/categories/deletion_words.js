// What deleting a category will do, said before it is done.
import Categories from '../../stores/Categories';
import Settings from '../../stores/Settings';
import {planDissolve, subtreeOf} from '../../utils/category_tree';
import {countOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';

export const sentences = (...parts) => parts.flat().filter(Boolean).join(' ');

/** Such as "3 items and 1 sub-category", or '' for an empty category. */
export function contentsOf({id, count}) {
  const below = subtreeOf(Categories.tree, id).length - 1;
  return [
    count > 0 && countOf(count, 'item'),
    below > 0 && countOf(below, 'sub-category', 'sub-categories'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export const defaultWarning = ({id}) =>
  id === Settings.defaultCategoryId &&
  'It is the default category, so there will be no default.';

/** For when its sub-categories go with it. */
export function subtreeDefaultWarning(category) {
  const path = Categories.pathTo(Settings.defaultCategoryId);
  return path.slice(0, -1).some(({id}) => id === category.id)
    ? `The default category, ${quoted(path.at(-1).name)}, goes with it.`
    : defaultWarning(category);
}

export const renamesOf = ({id}) =>
  planDissolve(Categories.tree, id)
    .filter(({oldName, name}) => name !== oldName)
    .map(
      ({oldName, name}) =>
        `Its sub-category ${quoted(oldName)} becomes ${quoted(name)}.`,
    );

export function destinationOf({id, parentId, ownCount}) {
  if (parentId) {
    return `Its contents move to ${Categories.fullName(parentId)}.`;
  }
  const children = Categories.childrenOf(id);
  const promoted =
    children.length === 1 ? quoted(children[0].name) : 'its sub-categories';
  const outcomes = [
    children.length > 0 && `${promoted} will move to the top level`,
    ownCount > 0 &&
      `you choose a place for the ${countOf(ownCount, 'item')} directly in it`,
  ];
  return `It has no parent, so ${outcomes.filter(Boolean).join(', and ')}.`;
}
