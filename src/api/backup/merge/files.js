// Which files of a backup are the archive's own, and which to bring. A file is
// never changed, so its name stands for its contents.
import uuid from 'react-native-uuid';
import {filesOf, pathsOf} from '../../archive/fields';
import {IMAGE_FOLDER} from '../../archive/layout';
import {mapFiles, nameOf} from '../images';

const OWN_NAME =
  /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.[\da-f]{8})?((?:\.thumb|\.overview)?\.webp)$/;

/** The name without its tag, or undefined for one that the app did not give. */
const idOf = file => OWN_NAME.exec(nameOf(file.filePath))?.slice(1).join('');

/** A name that is taken gets a tag, so that no cache shows the damaged file. */
function freePath({filePath}, taken) {
  const name = OWN_NAME.test(filePath) ? filePath : `${uuid.v4()}.webp`;
  const path = `${IMAGE_FOLDER}/${name}`;
  if (taken.has(path)) {
    const tagged = name.replace(OWN_NAME, `$1.${uuid.v4().slice(0, 8)}$2`);
    return freePath({filePath: tagged}, taken);
  }
  taken.add(path);
  return path;
}

export function createFilePlan(backup, {items, listed, wholePaths}) {
  const taken = new Set([
    ...listed.keys(),
    ...items.flatMap(({image}) => pathsOf(image)),
  ]);
  const brought = [];
  const isWholeHere = file => wholePaths.has(file?.filePath);

  function bring(file) {
    const path = freePath(file, taken);
    if (backup.holds(file)) {
      brought.push({file, path});
    }
    return {...file, filePath: path};
  }

  /** The files of an image on both sides, either of which may be null. */
  function compare(theirs, mine) {
    const myFiles = filesOf(mine);
    const ownCopyOf = (file, index) =>
      myFiles.find((own, ownIndex) =>
        idOf(file)
          ? // A version 1 backup gives a cut file's size as its size.
            idOf(own) === idOf(file) &&
            (own.bytes === file.bytes || !isWholeHere(own))
          : ownIndex === index && own.bytes === file.bytes,
      );
    const ownCopies = filesOf(theirs).map(ownCopyOf);
    const canBeWhole = (file, index) =>
      isWholeHere(ownCopies[index]) || backup.holds(file);
    const mendFor = own =>
      !isWholeHere(own) &&
      filesOf(theirs).find(
        (file, index) =>
          ownCopies[index]?.filePath === own.filePath && backup.holds(file),
      );
    const [theirParts, myParts] = [theirs?.parts ?? [], mine?.parts ?? []];

    return {
      isSame:
        theirParts.length === myParts.length &&
        myParts.every((part, index) => part === ownCopies[index]),
      canBeTaken: theirParts.every(canBeWhole),
      hasAllFiles: filesOf(theirs).every(canBeWhole),
      mendsSome: myFiles.some(mendFor),
      leavesDamage: myParts.some(part => !isWholeHere(part) && !mendFor(part)),

      /** Their image, from my files where those are whole. */
      take: () =>
        theirs &&
        mapFiles(theirs, (file, index) =>
          isWholeHere(ownCopies[index]) ? ownCopies[index] : bring(file),
        ),

      /** My image, with their files in place of those that are not whole. */
      mend: () =>
        mine &&
        mapFiles(mine, own => (mendFor(own) ? bring(mendFor(own)) : own)),
    };
  }

  return {brought, compare};
}
