// Which of a backup's items are new here. In this folder, `mine` is a record of
// the archive and `theirs` one of the backup.
import uuid from 'react-native-uuid';
import {copyTitle} from '../../../utils/item_rules';
import {filesOf, mapFiles} from '../../archive/fields';
import {inBatches} from '../progress';

const partsOf = ({image}) => image?.parts ?? [];

/** The names of all that differs between two versions. Where they are filed does not count. */
function differencesOf(theirs, mine, files) {
  const [theirParts, myParts] = [partsOf(theirs), partsOf(mine)];
  const isAlike = {
    title:
      theirs.title === mine.title ||
      copyTitle(theirs.title) === mine.title ||
      theirs.title === copyTitle(mine.title),
    note: theirs.note === mine.note,
    address: theirs.link?.url === mine.link?.url,
    picture:
      theirParts.length === myParts.length &&
      theirParts.every((part, index) => files.isSameFile(part, myParts[index])),
  };
  return Object.keys(isAlike).filter(name => !isAlike[name]);
}

// A copy's id begins and ends as its item's does, so that any archive knows the two.
const endsOf = id => [id.slice(0, 8), id.slice(24)];
const copyId = id => endsOf(id).join(uuid.v4().slice(8, 24));

/** Gives `relativesOf(theirs)`: the item with its id, and the copies of either. */
export function findRelatives(items) {
  const keyOf = ({id}) => endsOf(id).join();
  const families = new Map(items.map(item => [keyOf(item), []]));
  items.forEach(item => families.get(keyOf(item)).push(item));
  return theirs => families.get(keyOf(theirs)) ?? [];
}

/** The versions that are not here, as `{theirs, mine, differences}` in three lists. */
export async function listVersions(items, relativesOf, files, progress) {
  const lists = {absent: [], later: [], earlier: []};

  function list(theirs) {
    const family = relativesOf(theirs);
    const mine = family.find(({id}) => id === theirs.id);
    if (family.some(each => differencesOf(theirs, each, files).length === 0)) {
      return;
    }
    if (!mine) {
      lists.absent.push({theirs});
      return;
    }
    const differences = differencesOf(theirs, mine, files);
    const isEarlier = family.some(each => each.updatedAt > theirs.updatedAt);
    // Another picture, of which nothing is left, is nothing to add.
    if (
      differences.join() !== 'picture' ||
      partsOf(theirs).some(files.hasSource)
    ) {
      lists[isEarlier ? 'earlier' : 'later'].push({theirs, mine, differences});
    }
  }

  await inBatches(items, progress, batch => batch.forEach(list));
  return lists;
}

/** The item to add for a version: itself, or else a copy beside mine. */
export const itemFor = ({theirs, mine}, homes, files) => ({
  ...theirs,
  ...(mine && {id: copyId(theirs.id), title: copyTitle(theirs.title)}),
  categoryId: mine?.categoryId ?? homes.get(theirs.categoryId).id,
  image: theirs.image && mapFiles(theirs.image, files.bring),
});

export const canBeRepaired = ({image}, files) =>
  filesOf(image).some(files.spareFor);

export const repairOf = ({id, image}, files) => ({
  id,
  files: new Map(
    filesOf(image)
      .filter(files.spareFor)
      .map(own => [own.filePath, files.bring(files.spareFor(own))]),
  ),
});
