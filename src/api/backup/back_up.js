/* global TextEncoder */
import dayjs from 'dayjs';
import Repository from '../archive/Repository';
import Disk from './Disk';
import Zip from './Zip';
import {MAX_MANIFEST_BYTES, writeManifest} from './format';
import {tooMuchText} from './refusals';
import {assertRoom, totalSize} from './room';

// Its two headers, each with its name.
const ZIP_BYTES_PER_FILE = 300;

const nameOf = path => path.split('/').pop();

/** In a backup the files lie beside the manifest, which gives their real size. */
const describeItem = ({image, ...item}, stored) => ({
  ...item,
  image: image && {
    ...image,
    filePath: nameOf(image.filePath),
    thumbPath: nameOf(image.thumbPath),
    bytes: stored.get(image.filePath)?.size ?? image.bytes,
  },
});

async function pack({settings, categories, items}, fileName, progress) {
  const stored = await Disk.listImages();
  const images = items.filter(item => item.image);
  const files = images
    .flatMap(({image}) => [image.filePath, image.thumbPath])
    .filter(path => stored.has(path))
    .map(path => ({name: nameOf(path), ...stored.get(path)}));

  const manifest = await writeManifest(
    {settings, categories, items: items.map(it => describeItem(it, stored))},
    progress.part(0, 0.05),
  );
  const encoder = new TextEncoder();
  const manifestBytes = manifest.reduce(
    (sum, piece) => sum + encoder.encode(piece).length,
    0,
  );
  if (manifestBytes > MAX_MANIFEST_BYTES) {
    throw tooMuchText(MAX_MANIFEST_BYTES);
  }
  // A phone writes the manifest once before it goes into the zip.
  await assertRoom(
    2 * manifestBytes + totalSize(files) + files.length * ZIP_BYTES_PER_FILE,
  );

  return {
    zip: await Zip.pack({fileName, manifest, files}, progress.part(0.05, 1)),
    itemCount: items.length,
    categoryCount: categories.length,
    missingTitles: images
      .filter(({image}) => !stored.has(image.filePath))
      .map(({title}) => title),
  };
}

/** Zips the archive in one turn of the repository, so nothing changes meanwhile. */
export async function packArchive(settings, progress) {
  const fileName = `screenshot-notes-${dayjs().format('YYYY-MM-DD-HHmm')}.zip`;
  const packed = await Repository.withAllRows(rows =>
    pack({settings, ...rows}, fileName, progress),
  );
  return {fileName, ...packed};
}
