// A restore only adds and repairs. docs/backup.md explains each case.
import Repository from '../archive/Repository';
import {assertRoom} from '../disk/failures';
import {lossesOf} from './images';
import {mergeCategories} from './merge/categories';
import FileMerge from './merge/files';
import {
  canBeRepaired,
  findRelatives,
  itemFor,
  listVersions,
  repairOf,
} from './merge/items';

// A row, its indexes and the journal, against the same item in the manifest.
const ROW_BYTES_PER_MANIFEST_BYTE = 6;

/** Compares a backup with the archive, and changes nothing. */
export async function planRestore(backup, isUnreadable, progress) {
  const rows = !isUnreadable && (await Repository.withAllRows(all => all));
  const setsAside = isUnreadable || rows.isDamaged;
  const {categories: tree, items} = setsAside
    ? {categories: [], items: []}
    : rows;

  const relativesOf = findRelatives(items);
  const relatives = [...new Set(backup.items.flatMap(relativesOf))];
  const files = new FileMerge();
  await files.compare(backup, items, relatives, progress.part(0, 0.95));
  const lists = await listVersions(
    backup.items,
    relativesOf,
    files,
    progress.part(0.95, 1),
  );
  const newShare = Object.values(lists).flat().length / backup.items.length;
  await assertRoom(
    ROW_BYTES_PER_MANIFEST_BYTE * backup.manifestBytes * newShare,
  );

  const {homes, ...filing} = mergeCategories(backup, tree, lists.absent);
  const defaultCategoryId =
    homes.get(backup.settings.defaultCategoryId)?.id ?? null;
  const settings =
    items.length === 0 ? {...backup.settings, defaultCategoryId} : null;
  const repaired = relatives.filter(mine => canBeRepaired(mine, files));
  const describe = ({theirs, mine, differences}) => ({
    title: theirs.title,
    differences,
    isDamagedHere: mine?.image?.parts.every(files.isWholeHere) === false,
  });

  return {
    offer: {
      createdAt: backup.createdAt,
      isEmpty: backup.items.length === 0,
      setsAside,
      isReadable: !isUnreadable,
      settings,
      categories: filing.categories.map(({name}) => ({
        title: name,
        isCategory: true,
      })),
      absent: lists.absent.map(describe),
      later: lists.later.map(describe),
      earlier: lists.earlier.map(describe),
      repaired: repaired.map(({title}) => ({title})),
      lost: lossesOf(backup.items, files.heldPaths),
    },
    files,
    /** `choice` says of each of the three lists whether it is added. */
    changesFor: choice => ({
      ...(choice.absent ? {...filing, settings} : {categories: []}),
      items: Object.keys(lists)
        .flatMap(name => (choice[name] ? lists[name] : []))
        .map(version => itemFor(version, homes, files)),
      repairs: repaired.map(mine => repairOf(mine, files)),
    }),
  };
}

/**
 * New files under new names, and all rows in one transaction. Wherever it stops,
 * all that is left over is files that no row names.
 */
export function restore({offer, files, changesFor}, choice, progress) {
  const shares = {files: 0, rows: 0};
  const reporting = name => share => {
    shares[name] = share;
    progress.reach((shares.files + shares.rows) / 2);
  };
  const write = () =>
    Repository.restoreRows(changesFor(choice), {
      placeFiles: () => files.place(reporting('files')),
      onProgress: reporting('rows'),
    }).catch(async problem => {
      // If this fails too, the next launch sweeps.
      await Repository.sweep().catch(() => {});
      throw problem;
    });
  return offer.setsAside ? Repository.setAside(write) : write();
}
