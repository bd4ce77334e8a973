import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import Settings from '../../stores/Settings';
import {planDissolve, subtreeOf} from '../../utils/category_tree';
import {countOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import {explain} from '../../utils/problem';
import {ask, attempt, confirmDelete, pickCategory} from '../sheets/ask';

const sentences = (...parts) => parts.flat().filter(Boolean).join(' ');

/** Such as "3 items and 1 sub-category", or '' for an empty category. */
function contentsOf({id, count}) {
  const below = subtreeOf(Categories.tree, id).length - 1;
  return [
    count > 0 && countOf(count, 'item'),
    below > 0 && countOf(below, 'sub-category', 'sub-categories'),
  ]
    .filter(Boolean)
    .join(' and ');
}

const defaultWarning = ({id}) =>
  id === Settings.defaultCategoryId &&
  'It is the default category, so there will be no default.';

/** For when its sub-categories go with it. */
function subtreeDefaultWarning(category) {
  const path = Categories.pathTo(Settings.defaultCategoryId);
  return path.slice(0, -1).some(({id}) => id === category.id)
    ? `The default category, ${quoted(path.at(-1).name)}, goes with it.`
    : defaultWarning(category);
}

const renamesOf = ({id}) =>
  planDissolve(Categories.tree, id)
    .filter(({oldName, name}) => name !== oldName)
    .map(
      ({oldName, name}) =>
        `Its sub-category ${quoted(oldName)} becomes ${quoted(name)}.`,
    );

function destinationOf({id, parentId, ownCount}) {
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

function reportSetting(problem) {
  if (problem) {
    ask({
      title: 'The category was deleted',
      message: `There is no default category now. ${explain(problem)}`,
    });
  }
}

const carryOut = deletion =>
  attempt('The category was not deleted', deletion.then(reportSetting));

const dissolve = ({id}, itemsTo) => carryOut(Organiser.dissolve(id, itemsTo));

const deleteEverything = ({id}) => carryOut(Organiser.deleteEverything(id));

/** A home that is created in the picker can take a sub-category's name. */
async function rehomeItems(category) {
  const items = countOf(category.ownCount, 'item');
  const announced = renamesOf(category);
  const outcome = () =>
    sentences(`${quoted(category.name)} is then deleted.`, renamesOf(category));
  let homeToConfirm;
  await pickCategory({
    title: `Move ${items} to`,
    message: outcome(),
    refusalFor: id =>
      id === category.id ? 'This category is being deleted' : null,
    async onChoose(id) {
      if (renamesOf(category).every(rename => announced.includes(rename))) {
        await dissolve(category, id);
      } else {
        homeToConfirm = id;
      }
    },
  });
  if (homeToConfirm) {
    await confirmDelete({
      title: `Move ${items} to ${Categories.fullName(homeToConfirm)}?`,
      message: outcome(),
      label: 'Move and delete the category',
      action: () => dissolve(category, homeToConfirm),
    });
  }
}

const confirmEverything = category =>
  confirmDelete({
    title: `Delete everything in ${quoted(category.name)}?`,
    message: sentences(
      `${contentsOf(category)} will be removed from this device.`,
      subtreeDefaultWarning(category),
      'This cannot be undone.',
    ),
    label: 'Delete everything',
    // Cancel takes the place of the choice that led here.
    cancelFirst: true,
    action: () => deleteEverything(category),
  });

/** Asks what becomes of a category's contents, and deletes it. */
export async function deleteCategory(category) {
  const title = `Delete ${quoted(category.name)}?`;
  const contents = contentsOf(category);
  if (!contents) {
    await confirmDelete({
      title,
      message: sentences('It is empty.', defaultWarning(category)),
      action: () => deleteEverything(category),
    });
    return;
  }

  const strandsItems = !category.parentId && category.ownCount > 0;
  const answer = await ask({
    title,
    message: sentences(`It holds ${contents}.`, defaultWarning(category)),
    choices: [
      {
        id: 'dissolve',
        icon: 'move',
        label: 'Move contents to parent',
        hint: sentences(destinationOf(category), renamesOf(category)),
        testID: 'delete-keep-contents',
        action: strandsItems ? null : () => dissolve(category),
      },
      {
        id: 'everything',
        icon: 'delete',
        label: 'Delete everything',
        kind: 'danger',
        testID: 'delete-everything',
      },
    ],
  });
  const remaining = Categories.find(category.id);
  if (remaining && answer === 'dissolve' && strandsItems) {
    await rehomeItems(remaining);
  } else if (remaining && answer === 'everything') {
    await confirmEverything(remaining);
  }
}
