import Categories from '../../stores/Categories';
import Organiser from '../../stores/Organiser';
import {countOf} from '../../utils/format';
import {quoted} from '../../utils/isolate';
import {explain} from '../../utils/problem';
import {ask, attempt} from '../sheets/ask';
import {confirmDelete} from '../sheets/confirm_delete';
import {pickCategory} from '../sheets/pick_category';
import {
  contentsOf,
  defaultWarning,
  destinationOf,
  renamesOf,
  sentences,
  subtreeDefaultWarning,
} from './deletion_words';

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
