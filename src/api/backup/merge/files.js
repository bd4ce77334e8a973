// How a backup's files compare with the archive's. A stored file never changes, so
// two of one name began with the same bytes, and differ only through damage.
import uuid from 'react-native-uuid';
import {forEachFile} from '../../../utils/queue';
import {filesOf, pathsOf, sumOf} from '../../archive/fields';
import {isWhole} from '../../archive/image_check';
import {IMAGE_FOLDER, inArchive} from '../../archive/layout';
import Disk from '../../disk/Disk';
import {assertRoom} from '../../disk/failures';
import Zip from '../Zip';
import {checkStoredFiles, damagedOf, nameOf} from '../images';
import {inBatches} from '../progress';

const OWN_NAME =
  /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.[\da-f]{8})?((?:\.thumb|\.overview)?\.webp)$/;

/** A file's name without its tag. One that the app did not name is given a name. */
const untaggedName = ({filePath, bytes}) =>
  OWN_NAME.exec(nameOf(filePath))?.slice(1).join('') ??
  `${uuid.v5(`${filePath} ${bytes}`, uuid.URL)}.webp`;

const tagged = name => name.replace('.', `.${uuid.v4().slice(0, 8)}.`);

/** In here, a `row` is one of `filesOf(image)` in the backup, and `own` one of ours. */
export default class FileMerge {
  /** By a row's path: the `file` with its bytes, whether that `isStored`, and its `paths` to be. */
  sources = new Map();
  /** The paths of the rows that are whole in the backup. */
  heldPaths = new Set();
  /** Two paths each, whose bytes differ with no sign of which is damaged. */
  unlikePairs = new Set();
  /** Our own files by their untagged name. */
  namesakes = new Map();
  /** By that name, a row that has a source. */
  spares = new Map();

  /** Checks every file of the backup, and the files of its `relatives` here. */
  async compare(backup, items, relatives, progress) {
    Object.assign(
      this,
      await checkStoredFiles(relatives, progress.part(0, 0.1)),
    );
    const named = items.flatMap(({image}) => pathsOf(image));
    this.takenPaths = new Set([...this.listed.keys(), ...named]);
    for (const own of relatives.flatMap(({image}) => filesOf(image))) {
      const name = untaggedName(own);
      this.namesakes.set(name, [...(this.namesakes.get(name) ?? []), own]);
    }

    const lacking = backup.files.filter(
      row => row.entry && this.wholeNamesakesOf(row).length === 0,
    );
    await assertRoom(sumOf(lacking, 'bytes'));
    const checkBatch = async (rows, _, part) => {
      const entries = rows.flatMap(({entry}) => entry ?? []);
      const unpacked = await backup.unpack(entries, part.part(0, 0.8));
      await forEachFile(rows, ({entry, ...row}, index) => {
        part.part(0.8, 1).reach(index / rows.length);
        return this.findSource(row, unpacked.get(entry));
      });
    };
    // In batches, so that the files that are here already never fill the disk.
    await inBatches(backup.files, progress.part(0.1, 1), checkBatch);
  }

  isWholeHere = ({filePath}) => this.wholePaths.has(filePath);

  hasSource = ({filePath}) => this.sources.has(filePath);

  wholeNamesakesOf = row =>
    this.namesakes.get(untaggedName(row))?.filter(this.isWholeHere) ?? [];

  isSameFile = (row, own) =>
    untaggedName(row) === untaggedName(own) &&
    !this.unlikePairs.has(`${row.filePath} ${own.filePath}`);

  async findSource(row, located) {
    const unpacked = located?.file;
    let isHeld = located && (await isWhole(located, row));
    let stored;
    for (const own of this.wholeNamesakesOf(row)) {
      const {file, size} = this.listed.get(own.filePath);
      const isEqual =
        !isHeld || (await Disk.hashOf(file)) === (await Disk.hashOf(unpacked));
      const damaged =
        !isEqual &&
        size === row.bytes &&
        (await damagedOf([file, unpacked], size));
      if (damaged === file) {
        this.wholePaths.delete(own.filePath);
      } else if (isEqual || damaged) {
        [stored, isHeld] = [file, isHeld && isEqual];
      } else {
        this.unlikePairs.add(`${row.filePath} ${own.filePath}`);
      }
    }
    if (isHeld) {
      this.heldPaths.add(row.filePath);
    }
    if (stored || isHeld) {
      const file = stored ?? unpacked;
      this.sources.set(row.filePath, {
        file,
        isStored: Boolean(stored),
        paths: [],
      });
      this.spares.set(untaggedName(row), row);
    }
    if (stored && unpacked) {
      await Disk.release(unpacked);
    }
  }

  /** The row that can take the place of one of ours, if ours is not whole. */
  spareFor = own =>
    !this.isWholeHere(own) && this.spares.get(untaggedName(own));

  /** A row as it will be stored. A name that is taken gets a tag, so no cache goes stale. */
  bring = row => {
    let filePath = `${IMAGE_FOLDER}/${untaggedName(row)}`;
    while (this.takenPaths.has(filePath)) {
      filePath = `${IMAGE_FOLDER}/${tagged(untaggedName(row))}`;
    }
    this.takenPaths.add(filePath);
    this.sources.get(row.filePath)?.paths.push(filePath);
    return {...row, filePath};
  };

  /** Puts all that was brought in its place. An unpacked file is moved to its last. */
  async place(onProgress) {
    const sources = [...this.sources.values()];
    await forEachFile(sources, async ({file, isStored, paths}, index) => {
      onProgress(index / sources.length);
      for (const path of paths) {
        const put =
          !isStored && path === paths.at(-1) ? Zip.place : Disk.copyIn;
        await put(file, inArchive(path));
      }
    });
    onProgress(1);
  }
}
